import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RefreshButton } from './refresh-button';
import { ReportedHere, ReportedNearby } from './reported';
import { ScoreBands } from './score-bands';
import { Icon } from '../base/icon';
import { layout } from '../base/layout';
import type { Refresh } from '../base/screen';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import { LevelMark } from '../level/level-mark';
import type { Reading, SeenNearby } from '@/config/model';
import { RADIUS, SPACE } from '@/config/theme';
import { caveatText, type DataStatus, datedText } from '@/utils/reading/data-status';
import { seenBesideText } from '@/utils/reading/seen-text';
import { decidingReport, meaningText, noReasonText, scoreText } from '@/utils/reading/sentences';
import { forecastAloneText } from '@/utils/reading/summary';
import { formatDay, formatSpokenDay, joinTexts } from '@/utils/text/format';

interface Props {
  reading: Reading;
  seen: SeenNearby | undefined;
  status: DataStatus;
  refresh: Refresh;
  onShowLower: () => void;
}

/** The answer, in the order that it matters: the level, what was reported, then the score and its date. */
export function TodayCard({ reading, seen, status, refresh, onShowLower }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { level, score, date } = reading;
  const palette = usePalette();
  const { fill, onFill } = palette.level[level];

  const report = decidingReport(reading);
  const nearby = seen && seenBesideText(seen, reading, 0, words);
  const awaited = level === 'NONE' && status.loading;
  const meaning = awaited ? t('data.loading') : meaningText(reading, words, seen);
  const caveat = !awaited && caveatText(status, words);
  const forecast =
    score === null
      ? report && noReasonText(reading, { day: 0, loading: status.loading }, words)
      : joinTexts([forecastAloneText(reading, words), scoreText(score, words)], ' · ');
  const dated = datedText(reading, status.now, words);

  return (
    <View testID="today" style={[styles.card, { backgroundColor: fill }]}>
      <View
        accessible
        role="group"
        aria-label={`${t('reading.today', { day: formatSpokenDay(date, words) })}: ${t(`level.${level}`)}. ${meaning}`}
        style={layout.tight}
      >
        <Text variant="small" color={onFill}>
          {t('reading.today', { day: formatDay(date, words) })}
        </Text>
        <View style={layout.row}>
          <LevelMark level={level} size={34} color={onFill} />
          <Text
            testID="level"
            variant={level === 'NONE' ? 'title' : 'display'}
            color={onFill}
            style={layout.shrink}
          >
            {t(`level.${level}`)}
          </Text>
        </View>
        <Text color={onFill}>{meaning}</Text>
      </View>
      {(report || nearby) && (
        <View style={[styles.reported, { backgroundColor: palette.surface }]}>
          {report && <ReportedHere report={report} />}
          {nearby && <ReportedNearby text={nearby} />}
        </View>
      )}
      {level === 'ELEVATED' && (
        <Touchable
          aria-label={t('lower.jump')}
          onPress={onShowLower}
          style={[layout.row, styles.jump, { borderColor: onFill }]}
        >
          <Text variant="button" color={onFill} style={layout.fill}>
            {t('lower.jump')}
          </Text>
          <Icon name="arrow-down" color={onFill} />
        </Touchable>
      )}
      {score !== null && !report && <ScoreBands score={score} color={onFill} />}
      <View style={[layout.row, styles.foot]}>
        <View accessible style={layout.fill}>
          {[forecast, dated, caveat].map(
            (line, index) =>
              line && (
                <Text key={index} variant="small" bold={line === caveat} color={onFill}>
                  {line}
                </Text>
              ),
          )}
        </View>
        <RefreshButton {...refresh} color={onFill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.block, padding: SPACE.l, paddingBottom: SPACE.m, gap: SPACE.m },
  reported: { borderRadius: RADIUS.control, padding: SPACE.m, gap: SPACE.m },
  jump: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  // The button's own padding would leave its icon short of the card's margin.
  foot: { marginRight: -SPACE.s },
});
