import { type ReactNode, useMemo, useState } from 'react';

import { openBeach } from '@/hooks/navigation';
import { useMap } from '@/hooks/use-map';
import { useReadings } from '@/hooks/use-readings';
import { useRefresh } from '@/hooks/use-refresh';
import { IconButton } from '@/providers/ui/base/button';
import { Message } from '@/providers/ui/base/message';
import { Screen } from '@/providers/ui/base/screen';
import { useWords } from '@/providers/ui/base/use-words';
import { BeachList } from '@/providers/ui/beaches/beach-list';
import { SearchField } from '@/providers/ui/beaches/search-field';
import { CoastChips } from '@/providers/ui/map/coast-chips';
import { MapPanel } from '@/providers/ui/map/map-panel';
import { PreviewCard } from '@/providers/ui/map/preview-card';
import { ListStatus } from '@/providers/ui/reading/list-status';
import { RefreshButton } from '@/providers/ui/reading/refresh-button';
import { prepareSearch, searchBeaches } from '@/utils/search';

export default function MapScreen(): ReactNode {
  const { t } = useWords();
  const { outlooks, status } = useReadings();
  const refresh = useRefresh();
  const { coast, setCoast, beaches, map, step } = useMap(outlooks);
  const [query, setQuery] = useState('');
  const [asList, setAsList] = useState(false);

  const searching = query.trim() !== '';
  const rows = useMemo(
    () => (searching ? searchBeaches(query) : beaches).map((beach) => ({ beach })),
    [searching, query, beaches],
  );
  const notices = <ListStatus outlooks={outlooks} status={status} refresh={refresh} />;

  return (
    <Screen
      title={t('map.title')}
      actions={
        <>
          <RefreshButton {...refresh} />
          {!searching && (
            <IconButton
              icon={asList ? 'map' : 'list'}
              label={t(asList ? 'map.showMap' : 'map.showList')}
              onPress={() => setAsList(!asList)}
            />
          )}
        </>
      }
    >
      <SearchField query={query} onChange={setQuery} onFocus={prepareSearch} />
      {!searching && <CoastChips coast={coast} onChange={setCoast} />}
      {searching || asList ? (
        <BeachList
          rows={rows}
          topic={searching ? query : coast}
          outlooks={outlooks}
          header={notices}
          empty={<Message icon="search" title={t('search.none')} text={t('search.noneHint')} />}
          refresh={refresh}
          onOpen={openBeach}
        />
      ) : (
        <MapPanel
          {...map}
          notices={notices}
          preview={
            map.selected && (
              <PreviewCard
                beach={map.selected}
                outlook={outlooks.get(map.selected.id)!}
                status={status}
                onOpen={openBeach}
                onStep={step}
              />
            )
          }
        />
      )}
    </Screen>
  );
}
