import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openBeach } from '@/hooks/navigation';
import { useSystemSettings } from '@/hooks/use-hand-off';
import { useNearby } from '@/hooks/use-nearby';
import { useReadings } from '@/hooks/use-readings';
import { useRefresh } from '@/hooks/use-refresh';
import { layout } from '@/providers/ui/base/layout';
import { Message } from '@/providers/ui/base/message';
import { Page, Screen } from '@/providers/ui/base/screen';
import { useWords } from '@/providers/ui/base/use-words';
import { BeachList } from '@/providers/ui/beaches/beach-list';
import { AtBeach, ChosenPlace, FixNotice, NoOrigin } from '@/providers/ui/beaches/origin-notices';
import { ListStatus } from '@/providers/ui/reading/list-status';
import { RefreshButton } from '@/providers/ui/reading/refresh-button';

function openReport(id: string): void {
  router.navigate({ pathname: '/beach/[id]', params: { id, report: '1' } });
}

export default function NearbyScreen(): ReactNode {
  const { t } = useWords();
  const { now, outlooks, seenNearby, status } = useReadings();
  const { origin, spot, at, locate } = useNearby(now);
  const remedies = {
    settings: useSystemSettings(),
    onLocate: () => locate('ask'),
    onChoose: () => router.navigate('/place'),
  };
  const { refreshing, onRefresh } = useRefresh();
  const refresh = {
    refreshing,
    onRefresh() {
      onRefresh();
      void locate('quiet');
    },
  };

  if (origin.kind === 'waiting' || origin.kind === 'nowhere') {
    return (
      <Page title={t('tabs.nearby')}>
        {origin.kind === 'waiting' ? (
          <Message icon="crosshair" text={t('location.waiting')} />
        ) : (
          <NoOrigin obstacle={origin.obstacle} {...remedies} />
        )}
      </Page>
    );
  }

  return (
    <Screen title={t('tabs.nearby')} actions={<RefreshButton {...refresh} />}>
      <BeachList
        rows={origin.rows}
        topic={spot}
        outlooks={outlooks}
        seenNearby={seenNearby}
        status={status}
        withReasons
        header={
          <View style={layout.stack}>
            {at && <AtBeach beach={at} onReport={openReport} />}
            {origin.kind === 'phone' ? (
              <FixNotice fix={origin.fix} outdated={origin.outdated} now={now} />
            ) : (
              <ChosenPlace name={origin.place.name} obstacle={origin.obstacle} {...remedies} />
            )}
            <ListStatus outlooks={outlooks} status={status} refresh={refresh} />
          </View>
        }
        refresh={refresh}
        onOpen={openBeach}
      />
    </Screen>
  );
}
