import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout';
import { usePalette } from './use-palette';
import { RADIUS, SPACE } from '@/config/theme';

export interface SheetPanelProps {
  backdrop: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

// The library's own handle and background speak English to screen readers, so these silent ones replace them.
function Handle(): ReactNode {
  return <View style={[styles.handle, { backgroundColor: usePalette().shore }]} />;
}

export function SheetPanel({ backdrop, onClose, children }: SheetPanelProps): ReactNode {
  const { ground } = usePalette();
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={layout.fill}>
      {backdrop}
      <BottomSheet
        enablePanDownToClose
        onClose={onClose}
        topInset={top + SPACE.l}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        handleComponent={Handle}
        backgroundComponent={null}
        style={[layout.sheet, { backgroundColor: ground }]}
      >
        <BottomSheetScrollView
          contentContainerStyle={StyleSheet.flatten([
            layout.column,
            layout.stack,
            { paddingLeft: left + SPACE.l, paddingRight: right + SPACE.l, paddingBottom: bottom + SPACE.l },
          ])}
        >
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  handle: { alignSelf: 'center', width: 40, height: 4, marginVertical: SPACE.s, borderRadius: RADIUS.round },
});
