import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { BeachRow } from './beach-row';
import { layout } from '../base/layout';
import type { Refresh } from '../base/screen';
import { usePalette } from '../base/use-palette';
import { ForecastFooter } from '../reading/data-notices';
import type { Beach, Reading } from '@/config/model';
import { SPACE } from '@/config/theme';

/** The phones' default. The web's is twice that, and every keystroke redraws those rows. */
const DRAW_AHEAD = 250;

interface Props {
  rows: readonly { beach: Beach; km?: number }[];
  /** What the rows answer. When it changes, the list goes back to its top. */
  topic?: string | null;
  outlooks: ReadonlyMap<string, Reading[]>;
  withReasons?: boolean;
  header: ReactElement;
  empty?: ReactElement;
  refresh: Refresh;
  onOpen: (beachId: string) => void;
}

// FlashList would otherwise hold a row in place as results change, and hide the best match above it.
const NO_ANCHORING = { disabled: true };

export function BeachList({
  rows,
  topic,
  outlooks,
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
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={({ beach }) => beach.id}
      renderItem={({ item }) => (
        <BeachRow
          {...item}
          outlook={outlooks.get(item.beach.id)!}
          withReason={withReasons}
          onOpen={onOpen}
          style={rowStyle}
        />
      )}
      drawDistance={DRAW_AHEAD}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={
        rows.length > 0 ? (
          <View style={styles.footer}>
            <ForecastFooter />
          </View>
        ) : null
      }
      contentContainerStyle={layout.gutter}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      // On the web this blurs the field on any scroll, even one that new results cause.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      {...refresh}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.m, borderBottomWidth: 1 },
  footer: { paddingTop: SPACE.l },
});
