import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout';
import type { SheetPanelProps } from './sheet-panel';
import { usePalette } from './use-palette';
import { SPACE } from '@/config/theme';

/** Cannot be dragged, which spares a browser Reanimated and the gesture handler. */
export function SheetPanel({ backdrop, children }: SheetPanelProps): ReactNode {
  const { ground } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      {backdrop}
      <ScrollView
        style={[layout.column, layout.sheet, styles.panel, { backgroundColor: ground }]}
        contentContainerStyle={[
          layout.gutter,
          layout.stack,
          { paddingTop: SPACE.m, paddingBottom: bottom + SPACE.l },
        ]}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ panel: { flexGrow: 0, marginTop: SPACE.xl } });
