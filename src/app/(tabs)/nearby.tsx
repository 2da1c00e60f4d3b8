import type { ReactNode } from 'react';

import { openBeach } from '@/hooks/navigation';
import { useSystemSettings } from '@/hooks/use-hand-off';
import { useNearby } from '@/hooks/use-nearby';
import { useReadings } from '@/hooks/use-readings';
import { useRefresh } from '@/hooks/use-refresh';
import { Button } from '@/providers/ui/base/button';
import { Message } from '@/providers/ui/base/message';
import { OpenSettingsButton } from '@/providers/ui/base/open-settings-button';
import { Page, Screen } from '@/providers/ui/base/screen';
import { useWords } from '@/providers/ui/base/use-words';
import { BeachList } from '@/providers/ui/beaches/beach-list';
import { ListStatus } from '@/providers/ui/reading/list-status';
import { RefreshButton } from '@/providers/ui/reading/refresh-button';

export default function NearbyScreen(): ReactNode {
  const { t } = useWords();
  const { outlooks, status } = useReadings();
  const { whereabouts, locate, rows } = useNearby();
  const settings = useSystemSettings();
  const { refreshing, onRefresh } = useRefresh();
  const refresh = {
    refreshing,
    onRefresh() {
      onRefresh();
      void locate('quiet');
    },
  };

  if (whereabouts?.kind === 'fix') {
    return (
      <Screen title={t('tabs.nearby')} actions={<RefreshButton {...refresh} />}>
        <BeachList
          rows={rows}
          outlooks={outlooks}
          withReasons
          header={<ListStatus outlooks={outlooks} status={status} refresh={refresh} />}
          refresh={refresh}
          onOpen={openBeach}
        />
      </Screen>
    );
  }

  return (
    <Page title={t('tabs.nearby')}>
      {!whereabouts && <Message icon="crosshair" text={t('location.waiting')} />}
      {whereabouts?.kind === 'noFix' && (
        <Message icon="crosshair" text={t('location.noFix')}>
          <Button primary label={t('data.retry')} onPress={() => locate('ask')} />
        </Message>
      )}
      {whereabouts?.kind === 'denied' && (
        <Message icon="navigation" title={t('location.title')} text={t('location.why')}>
          {whereabouts.canAsk && <Button primary label={t('location.allow')} onPress={() => locate('ask')} />}
          <OpenSettingsButton {...settings} />
        </Message>
      )}
    </Page>
  );
}
