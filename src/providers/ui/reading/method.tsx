import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ReasonIcon } from './reason-icon';
import { layout } from '../base/layout';
import { Section } from '../base/screen';
import { Heading, Text } from '../base/text';
import { useWords } from '../base/use-words';
import { LevelBadge } from '../level/level-mark';
import { HOUR_MS } from '@/config/durations';
import { HINDCAST } from '@/config/hindcast';
import { LEVELS } from '@/config/model';
import { LOWER_NEARBY_RULES, REPORT_RULES, SCORE_RULES, SEEN_NEARBY_RULES } from '@/config/rules';
import { levelRangeText, scoreParts } from '@/utils/reading/method';
import { formatDecimal } from '@/utils/text/format';

export function Method(): ReactNode {
  const words = useWords();
  const { t } = words;
  return (
    <>
      <Section title={t('trust.title')}>
        <Text bold>{t('trust.rough')}</Text>
        <Text>{t('trust.weather', { low: HINDCAST.low, watch: HINDCAST.watch })}</Text>
        <Text>
          {t('trust.marks', {
            withMark: HINDCAST.lowWithMark,
            withoutMark: formatDecimal(HINDCAST.lowWithoutMark, words),
          })}
        </Text>
        <Text variant="small" muted>
          {t('trust.limits')}
        </Text>
      </Section>
      <Section title={t('method.score')}>
        <Text>{t('method.intro', { max: SCORE_RULES.maxScore })}</Text>
        {scoreParts(words).map(({ kind, title, maxPoints, text }) => (
          <View key={kind} style={layout.topRow}>
            <ReasonIcon kind={kind} />
            <View style={[layout.fill, layout.tight]}>
              <View style={[layout.wrap, layout.apart]}>
                <Heading level={3}>{title}</Heading>
                <Text variant="small" muted>
                  {t('method.upTo', { points: maxPoints })}
                </Text>
              </View>
              <Text>{text}</Text>
            </View>
          </View>
        ))}
      </Section>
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
      <Section title={t('method.seen.title')}>
        <Text>
          {t('method.seen.text', { km: SEEN_NEARBY_RULES.withinKm, days: SEEN_NEARBY_RULES.withinDays })}
        </Text>
      </Section>
      <Section title={t('method.lower.title')}>
        <Text>
          {t('method.lower.text', { offers: LOWER_NEARBY_RULES.offers, km: LOWER_NEARBY_RULES.withinKm })}
        </Text>
        <Text>{t('lower.scope')}</Text>
      </Section>
    </>
  );
}
