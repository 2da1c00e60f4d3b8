import type { ReactNode } from 'react';

import { SPECIES } from '@/config/species';
import { Page, Section } from '@/providers/ui/base/screen';
import { useWords } from '@/providers/ui/base/use-words';
import { SpeciesCard } from '@/providers/ui/guide/species-card';

export default function GuideScreen(): ReactNode {
  const { t } = useWords();
  return (
    <Page title={t('tabs.guide')}>
      <Section title={t('guide.species')}>
        {SPECIES.map((species) => (
          <SpeciesCard key={species.id} species={species} />
        ))}
      </Section>
    </Page>
  );
}
