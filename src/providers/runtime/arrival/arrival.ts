import { announceArrival, currentWords, type ReadingParts } from './announce';
import type { Basics } from '../basics';
import type { Point } from '@/config/model';
import type { ArrivalBlock } from '@/config/whereabouts';
import { nearestBeaches } from '@/utils/geo/nearest-beaches';

export interface Arrival {
  announce(beachId: string): Promise<void>;
  switchOn(): Promise<void>;
  switchOff(): Promise<void>;
  /** Moves the geofences to the beaches nearest `position`, if those have changed. */
  watchAround(position: Point): Promise<void>;
  /** Notices a revoked permission or a move. Without a fix, the geofences stay where they are. */
  review(): Promise<void>;
}

export function createArrival(basics: Basics, parts: ReadingParts): Arrival {
  const { device, stores, clock } = basics;
  /** The ids last registered. Kept in memory only, as they tell roughly where the user is. */
  let watched: string | undefined;

  const isOn = (): boolean => stores.prefs.getState().notifyOnArrival;

  async function switchOff(arrivalBlock: ArrivalBlock | null = null): Promise<void> {
    watched = undefined;
    await stores.prefs.update(() => ({ notifyOnArrival: false, arrivalBlock }));
    // Should this fail, arrivals are still ignored, because the setting is off.
    await device.arrivalNotifier.clear().catch(() => undefined);
  }

  async function watchAround(position: Point): Promise<void> {
    if (!isOn()) return;
    const beaches = nearestBeaches(position).map(({ beach }) => beach);
    const ids = beaches
      .map(({ id }) => id)
      .sort()
      .join();
    if (ids === watched) return;
    watched = ids;
    await device.arrivalNotifier.register(beaches).catch(() => switchOff('unavailable'));
  }

  function missingPermission(mode: 'ask' | 'check'): Promise<ArrivalBlock | null> {
    return device.arrivalAlerts
      .missingPermission(mode, currentWords(basics).t('arrival.title'))
      .catch(() => 'unavailable');
  }

  async function switchOn(): Promise<void> {
    const block = await missingPermission('ask');
    if (block) return switchOff(block);
    await stores.prefs.update(() => ({ notifyOnArrival: true, arrivalBlock: null }));
    const whereabouts = await device.findWhereabouts(clock.now);
    if (whereabouts.kind === 'fix') await watchAround(whereabouts.fix);
    else if (isOn()) await switchOff('unavailable');
  }

  async function review(): Promise<void> {
    if (!isOn()) return;
    const block = await missingPermission('check');
    if (block) return switchOff(block);
    const whereabouts = await device.findWhereabouts(clock.now);
    if (whereabouts.kind === 'fix') await watchAround(whereabouts.fix);
  }

  return {
    announce: (beachId) => announceArrival(basics, parts, beachId),
    switchOn,
    switchOff,
    watchAround,
    review,
  };
}
