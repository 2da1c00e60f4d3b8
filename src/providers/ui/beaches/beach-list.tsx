import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { NavigationAwareActivity } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { BeachRow } from './beach-row';
import { DayHeader } from './day-columns';
import { layout } from '../base/layout';
import type { Refresh } from '../base/screen';
import { usePalette } from '../base/use-palette';
import { ForecastFooter } from '../reading/data-notices';
import type { Beach, Reading, SeenNearby } from '@/config/model';
import { SPACE } from '@/config/theme';

/** The phones' default. The web's is twice that, and every keystroke redraws those rows. */
const DRAW_AHEAD = 250;

interface Props {
  rows: readonly { beach: Beach; km?: number }[];
  /** What the rows answer. When it changes, the list goes back to its top. */
  topic?: string | null;
  outlooks: ReadonlyMap<string, readonly Reading[]>;
  seenNearby?: ReadonlyMap<string, SeenNearby>;
  day?: number;
  withReasons?: boolean;
  header: ReactElement;
  empty?: ReactElement;
  refresh: Refresh;
  onOpen: (beachId: string) => void;
}

// FlashList would otherwise hold a row in place as results change, and hide the best match above it.
const NO_ANCHORING = { disabled: true };
// FlashList lays out after each batch, and its own batches are of two rows.
const ONE_BATCH = { initialDrawBatchSize: 12 };

export function BeachList({
  rows,
  topic,
  outlooks,
  seenNearby,
  day = 0,
  withReasons,
  header,
  empty,
  refresh,
  onOpen,
}: Props): ReactNode {
  const { line } = usePalette();
  const rowStyle = useMemo(() => [styles.row, { borderColor: line }], [line]);
  const list = useRef<FlashListRef<Props['rows'][number]>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topic]);
  return (
    // Paused while covered: a hidden list measures 0 on the web, and would lay out again and lose its place.
    <NavigationAwareActivity hideWhenNestedAtLevel={1}>
      {rows[0] && (
        <View style={[styles.days, { borderColor: line }]}>
          <DayHeader outlook={outlooks.get(rows[0].beach.id)!} day={day} />
        </View>
      )}
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({ beach }) => beach.id}
        renderItem={({ item }) => (
          <BeachRow
            {...item}
            outlook={outlooks.get(item.beach.id)!}
            seen={seenNearby?.get(item.beach.id)}
            day={day}
            detail={withReasons ? 'reason' : 'place'}
            onOpen={onOpen}
            style={rowStyle}
          />
        )}
        drawDistance={DRAW_AHEAD}
        overrideProps={ONE_BATCH}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={empty}
        ListFooterComponent={rows.length > 0 ? ForecastFooter : null}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={layout.gutter}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        // On the web this blurs the field on any scroll, even one that new results cause.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        {...refresh}
      />
    </NavigationAwareActivity>
  );
}

const styles = StyleSheet.create({
  days: { marginHorizontal: SPACE.l, borderBottomWidth: 1 },
  header: { paddingTop: SPACE.s },
  row: { paddingVertical: SPACE.m, borderBottomWidth: 1 },
  footer: { paddingTop: SPACE.l },
});
