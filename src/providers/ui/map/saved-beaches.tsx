import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '../base/layout';
import { useSize } from '../base/use-size';
import { useWords } from '../base/use-words';
import { BeachTable } from '../beaches/beach-table';

/** What the header, search, day chips, status and tabs take of the window. Half of the rest is the map's. */
const FRAME_HEIGHT = 400;
const HEADER_IN_ROWS = 0.5;

/** At least one row, however large the text, and then half of the next, which shows that there are more. */
function heightInSight(tableHeight: number, beaches: number, windowHeight: number): number {
  const rowHeight = tableHeight / (beaches + HEADER_IN_ROWS);
  const room = (windowHeight - FRAME_HEIGHT) / 2;
  const rows = Math.max(1, Math.floor(room / rowHeight - HEADER_IN_ROWS - 0.5));
  return beaches <= rows + 1 ? tableHeight : (HEADER_IN_ROWS + rows + 0.5) * rowHeight;
}

/** The saved beaches above the map. Many of them scroll in place, so that the map stays in sight. */
export function SavedBeaches(table: Omit<ComponentProps<typeof BeachTable>, 'title'>): ReactNode {
  const { t } = useWords();
  const window = useWindowDimensions();
  const [size, measured] = useSize();
  const maxHeight = size && heightInSight(size.height, table.beaches.length, window.height);
  return (
    <ScrollView
      testID="saved-beaches"
      nestedScrollEnabled
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.box, { maxHeight }]}
    >
      <View style={layout.gutter} {...measured}>
        <BeachTable title={t('map.saved', { beaches: table.beaches.length })} {...table} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ box: { flexGrow: 0, flexShrink: 0 } });
