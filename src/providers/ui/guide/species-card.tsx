import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeciesDrawing } from './species-drawing';
import { StingBadge } from './sting-badge';
import { Card } from '../base/card';
import { layout } from '../base/layout';
import { Heading, Text } from '../base/text';
import { withTextScale } from '../base/text-scale';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import type { Species } from '@/config/species';
import { SPACE } from '@/config/theme';
import { capitalise, formatMonthRange } from '@/utils/text/format';

function Fact({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Text variant="small">
      <Text variant="small" bold>
        {`${label}: `}
      </Text>
      {text}
    </Text>
  );
}

export function SpeciesCard({ species }: { species: Species }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { line } = usePalette();
  const { id, scientificName, severity, seasonMonths, occurrence, lookalike } = species;
  const season = t(`occurrence.${occurrence}`, { months: formatMonthRange(seasonMonths, words) });
  return (
    <Card testID="species">
      <View style={layout.wrap}>
        <SpeciesDrawing id={id} size={96} />
        <View style={[layout.tight, layout.grow, layout.shrink, { flexBasis: withTextScale(150, 'body') }]}>
          <Heading level={3}>{t(`species.${id}.name`)}</Heading>
          <Text variant="small" muted>
            {scientificName}
          </Text>
          <StingBadge severity={severity} />
        </View>
      </View>
      <Fact label={t('guide.looks')} text={t(`species.${id}.looks`)} />
      <Fact label={t('guide.size')} text={t(`species.${id}.size`)} />
      <Fact label={t('guide.where')} text={t(`species.${id}.habitat`)} />
      <Fact label={t('guide.season')} text={capitalise(season)} />
      {lookalike && (
        <View style={[styles.lookalike, { borderColor: line }]}>
          <Fact label={t('guide.confusedWith')} text={t(`lookalike.${lookalike}`)} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ lookalike: { borderTopWidth: 1, paddingTop: SPACE.s } });
