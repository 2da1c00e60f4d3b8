import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ReasonIcon } from './reason-icon';
import { layout } from '../base/layout';
import { Section } from '../base/screen';
import { Heading, Text } from '../base/text';
import { useWords } from '../base/use-words';
import { LevelBadge } from '../level/level-mark';
import { HOUR_MS } from '@/config/durations';
import { LEVELS } from '@/config/model';
import { REPORT_RULES, SCORE_RULES } from '@/config/rules';
import { levelRangeText, scoreParts } from '@/utils/reading/method';

export function Method(): ReactNode {
  const words = useWords();
  const { t } = words;
  return (
    <>
      <Text>{t('method.intro', { max: SCORE_RULES.maxScore })}</Text>
      {scoreParts(words).map(({ kind, title, maxPoints, text }) => (
        <View key={kind} style={layout.topRow}>
          <ReasonIcon kind={kind} />
          <View style={[layout.fill, layout.tight]}>
            <View style={[layout.wrap, layout.apart]}>
              <Heading variant="body">{title}</Heading>
              <Text variant="small" muted>
                {t('method.upTo', { points: maxPoints })}
              </Text>
            </View>
            <Text>{text}</Text>
          </View>
        </View>
      ))}
      <Section title={t('method.levels')}>
        {LEVELS.map((level) => (
          <View key={level} style={layout.wrap}>
            <LevelBadge level={level} />
            <Text style={layout.shrink}>{levelRangeText(level, words)}</Text>
          </View>
        ))}
      </Section>
      <Section title={t('method.reports.title')}>
        <Text>{t('method.reports.text', { hours: REPORT_RULES.countsForMs / HOUR_MS })}</Text>
      </Section>
      <Section title={t('method.trust.title')}>
        <Text>{t('method.trust.rough')}</Text>
        <Text>{t('method.trust.coarse')}</Text>
        <Text bold>{t('method.trust.allYear')}</Text>
      </Section>
    </>
  );
}
