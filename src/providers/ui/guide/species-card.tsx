import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeciesDrawing } from './species-drawing';
import { Card } from '../base/card';
import { layout } from '../base/layout';
import { Heading, Text } from '../base/text';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import { SEVERITIES, type Species } from '@/config/species';
import { RADIUS, SPACE } from '@/config/theme';
import { capitalise, formatMonthRange } from '@/utils/text/format';

export function SpeciesCard({ species }: { species: Species }): ReactNode {
  const words = useWords();
  const { t } = words;
  const palette = usePalette();
  const { id, scientificName, severity, seasonMonths, occurrence } = species;
  const facts = [
    [t('guide.where'), t(`species.${id}.habitat`)],
    [
      t('guide.season'),
      capitalise(t(`occurrence.${occurrence}`, { months: formatMonthRange(seasonMonths, words) })),
    ],
  ];
  return (
    <Card testID="species">
      <View style={layout.wrap}>
        <View aria-hidden>
          <SpeciesDrawing id={id} size={96} />
        </View>
        <View style={[layout.tight, styles.names]}>
          <Heading level={3}>{t(`species.${id}.name`)}</Heading>
          <Text variant="small" muted>
            {scientificName}
          </Text>
          <View style={styles.meter}>
            {SEVERITIES.map((step) => (
              <View
                key={step}
                style={[styles.step, { backgroundColor: step <= severity ? palette.accent : palette.line }]}
              />
            ))}
          </View>
          <Text variant="small" bold>
            {t('guide.sting', { label: t(`severity.${severity}`), severity, max: SEVERITIES.length })}
          </Text>
        </View>
      </View>
      {facts.map(([label, text]) => (
        <Text key={label} variant="small">
          <Text variant="small" bold>
            {label}:{' '}
          </Text>
          {text}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  meter: { flexDirection: 'row', gap: SPACE.xs, marginTop: SPACE.xs },
  step: { width: 24, height: 6, borderRadius: RADIUS.round },
});
