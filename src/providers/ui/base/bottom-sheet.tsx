import GorhomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { layout } from './layout';
import { Heading } from './text';
import { usePalette } from './use-palette';
import { useWords } from './use-words';
import { RADIUS, SPACE } from '@/config/theme';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

// The library's own handle and background speak English to screen readers, so these silent ones replace them.
function Handle(): ReactNode {
  return <View style={[styles.handle, { backgroundColor: usePalette().shore }]} />;
}

/** Open while mounted. The Modal keeps focus inside it and gives it Android's back button. */
export function BottomSheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useWords();
  const { ground } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={layout.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={[StyleSheet.absoluteFill, styles.scrim]}
          onPress={onClose}
        />
        <GorhomSheet
          enablePanDownToClose
          onClose={onClose}
          topInset={top + SPACE.l}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          handleComponent={Handle}
          backgroundComponent={null}
          style={[styles.sheet, { backgroundColor: ground }]}
        >
          <BottomSheetScrollView
            contentContainerStyle={StyleSheet.flatten([
              layout.column,
              layout.gutter,
              layout.stack,
              { paddingBottom: bottom + SPACE.l },
            ])}
          >
            <View style={layout.row}>
              <Heading style={layout.fill}>{title}</Heading>
              <IconButton icon="x" label={t('app.close')} onPress={onClose} />
            </View>
            {children}
          </BottomSheetScrollView>
        </GorhomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: 'rgba(4, 14, 20, 0.55)' },
  sheet: { borderTopLeftRadius: RADIUS.block, borderTopRightRadius: RADIUS.block },
  handle: { alignSelf: 'center', width: 40, height: 4, marginVertical: SPACE.s, borderRadius: RADIUS.round },
});
