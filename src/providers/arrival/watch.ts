import { arrivalAlerts } from '@/api/device/arrival/alerts';
import { arrivalNotifier } from '@/api/device/arrival/notifier';
import { findWhereabouts } from '@/api/device/location';
import type { Point } from '@/config/model';
import type { ArrivalBlock } from '@/config/whereabouts';
import { currentWords } from '@/providers/language';
import { prefs } from '@/providers/stores/prefs';
import { nearestBeaches } from '@/utils/geo/nearest-beaches';

/** The ids last registered. Kept in memory only, as they tell roughly where the user is. */
let watched: string | undefined;

const isOn = (): boolean => prefs.use.getState().notifyOnArrival;

export async function switchArrivalOff(arrivalBlock: ArrivalBlock | null = null): Promise<void> {
  watched = undefined;
  await prefs.update(() => ({ notifyOnArrival: false, arrivalBlock }));
  // Should this fail, arrivals are still ignored, because the setting is off.
  await arrivalNotifier.clear().catch(() => undefined);
}

/** Moves the geofences to the beaches nearest `position`, if those have changed. */
export async function watchAround(position: Point): Promise<void> {
  if (!isOn()) return;
  const beaches = nearestBeaches(position).map(({ beach }) => beach);
  const ids = beaches
    .map(({ id }) => id)
    .sort()
    .join();
  if (ids === watched) return;
  watched = ids;
  await arrivalNotifier.register(beaches).catch(() => switchArrivalOff('unavailable'));
}

function missingPermission(mode: 'ask' | 'check'): Promise<ArrivalBlock | null> {
  return arrivalAlerts.missingPermission(mode, currentWords().t('arrival.title')).catch(() => 'unavailable');
}

export async function switchArrivalOn(): Promise<void> {
  const block = await missingPermission('ask');
  if (block) return switchArrivalOff(block);
  await prefs.update(() => ({ notifyOnArrival: true, arrivalBlock: null }));
  const whereabouts = await findWhereabouts();
  if (whereabouts.kind === 'fix') await watchAround(whereabouts.fix);
  else if (isOn()) await switchArrivalOff('unavailable');
}

/** Notices a revoked permission or a move. Without a fix, the geofences stay where they are. */
export async function reviewArrivalWatch(): Promise<void> {
  await prefs.load();
  if (!isOn()) return;
  const block = await missingPermission('check');
  if (block) return switchArrivalOff(block);
  const whereabouts = await findWhereabouts();
  if (whereabouts.kind === 'fix') await watchAround(whereabouts.fix);
}
