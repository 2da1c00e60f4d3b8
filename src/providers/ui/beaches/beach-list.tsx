import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { NavigationAwareActivity } from 'expo-router';
import {
  Fragment,
  type ReactElement,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { BeachRow } from './beach-row';
import { DayHeader } from './day-columns';
import { LIST_BEHAVIOUR } from './list-behaviour';
import { layout } from '../base/layout';
import type { Refresh } from '../base/screen';
import { useHeaderDivider } from '../base/use-header-divider';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import { ForecastFooter } from '../reading/data-notices';
import type { Beach, Reading, SeenNearby } from '@/config/model';
import { SPACE } from '@/config/theme';
import { type DataStatus, olderText } from '@/utils/reading/data-status';

interface Row {
  beach: Beach;
  km?: number;
}

/** A screenful. These are drawn at once and unmeasured, and the recycled rest follows after the paint. */
const FIRST_ROWS = 8;
const NO_ROWS: readonly Row[] = [];

interface Props {
  rows: readonly Row[];
  /** What the rows answer. When it changes, the list goes back to its top. */
  topic?: string | null;
  outlooks: ReadonlyMap<string, readonly Reading[]>;
  seenNearby?: ReadonlyMap<string, SeenNearby>;
  status?: DataStatus;
  day?: number;
  withReasons?: boolean;
  header: ReactElement;
  empty?: ReactElement;
  refresh: Refresh;
  onOpen: (beachId: string) => void;
}

/** Paused while covered: a hidden list measures 0 on the web, and would lay out again and lose its place. */
export function BeachList(props: Props): ReactNode {
  return (
    <NavigationAwareActivity hideWhenNestedAtLevel={1}>
      <List {...props} />
    </NavigationAwareActivity>
  );
}

function List({
  rows,
  topic,
  outlooks,
  seenNearby,
  status,
  day = 0,
  withReasons,
  header,
  empty,
  refresh,
  onOpen,
}: Props): ReactNode {
  const words = useWords();
  const { line, ground } = usePalette();
  const rowStyle = useMemo(() => [styles.row, { borderColor: line }], [line]);
  const divideHeader = useHeaderDivider();
  const [pinned, setPinned] = useState(false);
  const headerHeight = useRef(0);

  const list = useRef<FlashListRef<Row>>(null);
  const shownTopic = useRef(topic);
  useEffect(() => {
    // Effects also run again when the list is uncovered.
    if (shownTopic.current !== topic) list.current?.scrollToOffset({ offset: 0, animated: false });
    shownTopic.current = topic;
  }, [topic]);

  const rest = useMemo(() => rows.slice(FIRST_ROWS), [rows]);
  const settledRest = useDeferredValue(rest, NO_ROWS);

  const drawRow = useCallback(
    ({ item }: { item: Row }) => {
      const outlook = outlooks.get(item.beach.id)!;
      return (
        <BeachRow
          {...item}
          outlook={outlook}
          seen={seenNearby?.get(item.beach.id)}
          day={day}
          detail={withReasons ? 'reason' : 'place'}
          loading={status?.loading}
          dated={status && olderText(outlook[day]!, status, words)}
          onOpen={onOpen}
          style={rowStyle}
        />
      );
    },
    [outlooks, seenNearby, day, withReasons, status, words, onOpen, rowStyle],
  );

  const days = rows[0] && (
    <View style={[styles.days, { borderColor: line, backgroundColor: ground }]}>
      <DayHeader outlook={outlooks.get(rows[0].beach.id)!} day={day} />
    </View>
  );
  return (
    <View style={layout.fill}>
      <FlashList
        {...LIST_BEHAVIOUR}
        {...refresh}
        ref={list}
        data={rest.length > 0 ? settledRest : NO_ROWS}
        renderItem={drawRow}
        ListHeaderComponent={
          <>
            <View onLayout={({ nativeEvent }) => void (headerHeight.current = nativeEvent.layout.height)}>
              {header}
            </View>
            {days ?? empty}
            {rows.slice(0, FIRST_ROWS).map((item, place) => (
              <Fragment key={place}>{drawRow({ item })}</Fragment>
            ))}
          </>
        }
        ListFooterComponent={rows.length > 0 ? ForecastFooter : null}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={layout.gutter}
        onScroll={(event) => {
          divideHeader(event);
          setPinned(event.nativeEvent.contentOffset.y > headerHeight.current);
        }}
      />
      {pinned && <View style={styles.pinned}>{days}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { borderBottomWidth: 1 },
  pinned: { position: 'absolute', top: 0, left: SPACE.l, right: SPACE.l },
  row: { paddingVertical: SPACE.m, borderBottomWidth: 1 },
  footer: { paddingTop: SPACE.l },
});
