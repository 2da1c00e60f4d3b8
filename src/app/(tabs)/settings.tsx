import type { ReactNode } from 'react';

import { useReadings } from '@/hooks/use-readings';
import { useAbout, useArrivalSwitch, useFreshness, useLanguageChoice } from '@/hooks/use-settings';
import { Notice } from '@/providers/ui/base/notice';
import { Page, Section } from '@/providers/ui/base/screen';
import { Text } from '@/providers/ui/base/text';
import { useWords } from '@/providers/ui/base/use-words';
import { SampleNotice } from '@/providers/ui/reading/data-notices';
import { ArrivalSwitch } from '@/providers/ui/settings/arrival-switch';
import { CreditList } from '@/providers/ui/settings/credit-list';
import { FreshnessList } from '@/providers/ui/settings/freshness-list';
import { LanguagePicker } from '@/providers/ui/settings/language-picker';

export default function SettingsScreen(): ReactNode {
  const { t } = useWords();
  const readings = useReadings();
  const sources = useFreshness();
  const language = useLanguageChoice();
  const arrival = useArrivalSwitch();
  const { version, saveFailed } = useAbout();
  return (
    <Page title={t('tabs.settings')}>
      {saveFailed && <Notice icon="alert-circle" text={t('app.saveFailed')} />}
      <Section title={t('settings.language')}>
        <LanguagePicker {...language} />
      </Section>
      <Section title={t('arrival.title')}>
        <ArrivalSwitch {...arrival} />
      </Section>
      <Section title={t('settings.freshness.title')}>
        <SampleNotice status={readings.status} />
        <FreshnessList sources={sources} now={readings.now} />
      </Section>
      <Section title={t('credits.title')}>
        <CreditList />
      </Section>
      <Section title={t('settings.about')}>
        <Text>{t('reading.disclaimer')}</Text>
        <Text muted>{t('settings.version', { version })}</Text>
      </Section>
    </Page>
  );
}
