import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { openBeach } from '@/hooks/navigation';
import { useMap } from '@/hooks/use-map';
import { useReadings } from '@/hooks/use-readings';
import { useUntoldReports } from '@/hooks/use-receipts';
import { useRefresh } from '@/hooks/use-refresh';
import { useSavedBeaches } from '@/hooks/use-saved-beaches';
import { useUserDot } from '@/hooks/use-user-dot';
import { IconButton } from '@/providers/ui/base/button';
import { layout } from '@/providers/ui/base/layout';
import { Screen } from '@/providers/ui/base/screen';
import { useWords } from '@/providers/ui/base/use-words';
import { BeachList } from '@/providers/ui/beaches/beach-list';
import { BeachSearch } from '@/providers/ui/map/beach-search';
import { CoastChips } from '@/providers/ui/map/coast-chips';
import { Covered } from '@/providers/ui/map/covered';
import { DayChips } from '@/providers/ui/map/day-chips';
import { MapPanel } from '@/providers/ui/map/map-panel';
import { PreviewCard } from '@/providers/ui/map/preview-card';
import { SavedBeaches } from '@/providers/ui/map/saved-beaches';
import { ListStatus } from '@/providers/ui/reading/list-status';
import { RefreshButton } from '@/providers/ui/reading/refresh-button';
import { UntoldReports } from '@/providers/ui/reports/untold-reports';
import { SPACE } from '@/config/theme';
import { mapDescription, mapTitle } from '@/utils/map/day-names';

export default function MapScreen(): ReactNode {
  const words = useWords();
  const { outlooks, seenNearby, status } = useReadings();
  const refresh = useRefresh();
  const untold = useUntoldReports();
  const saved = useSavedBeaches().beaches;
  const user = useUserDot();
  const map = useMap(outlooks, seenNearby);
  const [asList, setAsList] = useState(false);

  const { beaches, day, selected } = map;
  const chosen = { day, date: map.dates[day]! };
  const rows = useMemo(() => beaches.map((beach) => ({ beach })), [beaches]);
  const coasts = <CoastChips coast={map.coast} onChange={map.setCoast} />;
  const table = { outlooks, seenNearby, day, onOpen: openBeach };
  const header = (
    <View style={styles.line}>
      <View style={styles.status}>
        <ListStatus outlooks={outlooks} status={status} day={day} refresh={refresh} />
      </View>
      <RefreshButton {...refresh} />
    </View>
  );
  const list = { ...table, header, refresh };

  return (
    <Screen title={mapTitle(chosen, words)}>
      <BeachSearch {...list}>
        <View style={[styles.line, styles.days]}>
          <View style={layout.fill}>
            <DayChips dates={map.dates} day={day} onChange={map.setDate} />
          </View>
          <IconButton
            icon={asList ? 'map' : 'list'}
            label={words.t(asList ? 'map.showMap' : 'map.showList')}
            onPress={() => setAsList(!asList)}
          />
        </View>
        <Covered
          cover={
            asList && (
              <>
                {coasts}
                <BeachList {...list} rows={rows} topic={map.coast} />
              </>
            )
          }
        >
          <MapPanel
            frame={map.frame}
            pins={map.pins}
            seen={map.seen}
            selected={selected}
            user={user}
            onPick={map.select}
            description={mapDescription(chosen, beaches.length, words)}
            chips={coasts}
            notices={
              <View style={layout.gutter}>
                {header}
                <UntoldReports {...untold} />
              </View>
            }
            saved={saved.length > 0 && <SavedBeaches {...table} beaches={saved} />}
            card={
              selected && (
                <PreviewCard
                  beach={selected}
                  outlook={outlooks.get(selected.id)!}
                  seen={seenNearby.get(selected.id)}
                  day={day}
                  status={status}
                  onOpen={openBeach}
                  onStep={map.step}
                  onClose={() => map.select(undefined)}
                />
              )
            }
          />
        </Covered>
      </BeachSearch>
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  days: { paddingRight: SPACE.l, paddingBottom: SPACE.xs },
  status: { flex: 1, paddingVertical: SPACE.xs },
});
