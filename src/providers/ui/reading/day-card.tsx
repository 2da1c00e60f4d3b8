import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { LowerNearby, type Offer } from './lower-nearby';
import { ReasonList } from './reason-list';
import { ReportedNearby } from './reported';
import { Card } from '../base/card';
import { Icon } from '../base/icon';
import { layout } from '../base/layout';
import { Heading, Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import { LevelBadge } from '../level/level-mark';
import type { Reading, SeenNearby } from '@/config/model';
import { SPACE } from '@/config/theme';
import { type DataStatus, datedText, gapText, olderText } from '@/utils/reading/data-status';
import { explain, spokenLine } from '@/utils/reading/explanation';
import { seenBesideText } from '@/utils/reading/seen-text';
import { scoreText } from '@/utils/reading/sentences';
import { summaryText } from '@/utils/reading/summary';
import { capitalise, formatDay, formatSpokenDay, joinTexts } from '@/utils/text/format';
import type { Words } from '@/utils/text/words';

interface Props {
  reading: Reading;
  /** 1 for tomorrow. */
  day: number;
  status: DataStatus;
  seen: SeenNearby | undefined;
  /** Null on a day that calls for no other beach. */
  offers: readonly Offer[] | null;
  onOpen: (beachId: string) => void;
}

function footnoteOn(reading: Reading, status: DataStatus, words: Words): string {
  if (reading.score === null) return status.loading ? '' : gapText(reading.datedAt, status, words);
  return joinTexts([scoreText(reading.score, words), datedText(reading, status.now, words)], ' · ');
}

export function DayCard({ reading, day, status, seen, offers, onOpen }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { line } = usePalette();
  const [expanded, setExpanded] = useState(false);
  const { date, level } = reading;

  const occasion = { day, loading: status.loading };
  const lines = expanded ? explain(reading, occasion, words) : [];
  const note = expanded
    ? footnoteOn(reading, status, words)
    : joinTexts([summaryText(reading, occasion, words), olderText(reading, status, words)]);
  const nearby = expanded && seen && seenBesideText(seen, reading, day, words);
  const spoken = [
    `${formatSpokenDay(date, words)}: ${t(`level.${level}`)}.`,
    ...lines.map((reason) => spokenLine(reason, words)),
    note,
  ];

  return (
    <Card style={styles.card}>
      <Touchable
        testID="day"
        // On the web a button is named by its visible text, which is what voice control listens for.
        aria-label={Platform.OS === 'web' ? undefined : joinTexts(spoken)}
        aria-expanded={expanded}
        onPress={() => setExpanded(!expanded)}
        style={styles.part}
      >
        <View style={layout.row}>
          <View style={[layout.fill, layout.wrap, layout.apart]}>
            <Text bold>{capitalise(formatDay(date, words))}</Text>
            <LevelBadge level={level} />
          </View>
          <Icon name={expanded ? 'chevron-up' : 'chevron-down'} />
        </View>
        {expanded && <ReasonList lines={lines} />}
        <Text variant="small" muted>
          {note}
        </Text>
      </Touchable>
      {expanded && offers && (
        <View style={[styles.part, styles.elsewhere, { borderColor: line }]}>
          {nearby && <ReportedNearby text={nearby} />}
          <View testID="lower-nearby" style={layout.tight}>
            <Heading level={3}>{t('lower.titleOn', { day: formatDay(date, words) })}</Heading>
            <LowerNearby offers={offers} status={status} onOpen={onOpen} />
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  part: { padding: SPACE.m, gap: SPACE.s },
  elsewhere: { borderTopWidth: 1, gap: SPACE.m },
});
