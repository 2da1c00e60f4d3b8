import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreScale } from './score-scale';
import { layout } from '../base/layout';
import { Text } from '../base/text';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import { LevelMark } from '../level/level-mark';
import type { Reading } from '@/config/model';
import { RADIUS, SPACE } from '@/config/theme';
import { datedText } from '@/utils/reading/data-status';
import { levelOf } from '@/utils/reading/score';
import { meaningText, scoreText } from '@/utils/reading/sentences';
import { formatDay, formatSpokenDay } from '@/utils/text/format';

export function TodayCard({ reading, now }: { reading: Reading; now: Date }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { level, score, datedAt, date } = reading;
  const { fill, onFill } = usePalette().level[level];

  const meaning = meaningText(reading, words);
  const forecastAlone =
    levelOf(score) !== level && t('reading.forecastAlone', { level: t(`level.${levelOf(score)}`) });
  const scoreLine = score !== null && scoreText(score, words);
  const dated = score !== null && datedAt && datedText(datedAt, now, words);
  const spoken = [
    t('reading.today', { day: formatSpokenDay(date, words) }),
    t(`level.${level}`),
    meaning,
    forecastAlone,
    scoreLine,
    dated,
  ];

  return (
    <View
      testID="today"
      accessible
      role="group"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.card, { backgroundColor: fill }]}
    >
      <View style={layout.tight}>
        <Text variant="small" color={onFill}>
          {t('reading.today', { day: formatDay(date, words) })}
        </Text>
        <View style={layout.row}>
          <LevelMark level={level} size={34} color={onFill} />
          <Text variant={level === 'NONE' ? 'title' : 'display'} color={onFill} style={layout.shrink}>
            {t(`level.${level}`)}
          </Text>
        </View>
      </View>
      <Text color={onFill}>{meaning}</Text>
      {forecastAlone && (
        <Text variant="small" bold color={onFill}>
          {forecastAlone}
        </Text>
      )}
      {score !== null && (
        <View style={layout.tight}>
          <ScoreScale score={score} color={onFill} ground={fill} />
          <View style={[layout.wrap, layout.apart]}>
            <Text variant="small" bold color={onFill}>
              {scoreLine}
            </Text>
            <Text variant="small" color={onFill} style={layout.shrink}>
              {dated}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.block, padding: 20, gap: SPACE.m } });
