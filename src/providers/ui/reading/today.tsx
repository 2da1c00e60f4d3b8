import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { GapNotice, SampleNotice, SavedNotice } from './data-notices';
import { TodayCard } from './today-card';
import { layout } from '../base/layout';
import type { Refresh } from '../base/screen';
import type { Reading, SeenNearby } from '@/config/model';
import { type DataStatus, forecastAt, usualDating } from '@/utils/reading/data-status';

interface Props {
  outlook: readonly Reading[];
  seen: SeenNearby | undefined;
  status: DataStatus;
  refresh: Refresh;
  onShowLower: () => void;
}

/** Today's card, between the notices that hold for all four days. */
export const Today = memo(function Today({ outlook, seen, status, onShowLower, refresh }: Props): ReactNode {
  const today = outlook[0]!;
  const savedAt = status.unreachable && (forecastAt(today) ?? usualDating(outlook)?.at);
  return (
    <View style={layout.stack}>
      <SampleNotice status={status} />
      <TodayCard reading={today} seen={seen} status={status} refresh={refresh} onShowLower={onShowLower} />
      {today.score === null && !status.loading && (
        <GapNotice status={status} unusedAt={today.datedAt} refresh={refresh} />
      )}
      {savedAt && <SavedNotice datedAt={savedAt} now={status.now} />}
    </View>
  );
});
