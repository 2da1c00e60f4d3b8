import { announceArrival, currentWords, type ReadingParts } from './announce';
import type { Basics } from '../basics';
import { BEACHES } from '@/config/beaches';
import type { ArrivalBlock } from '@/config/whereabouts';

export interface Arrival {
  announce(beachId: string): Promise<void>;
  switchOn(): Promise<void>;
  switchOff(): Promise<void>;
  /** For each opening of the app: notices a refusal, and registers again, since the system drops fences unasked. */
  review(): Promise<void>;
}

export function createArrival(basics: Basics, parts: ReadingParts): Arrival {
  const { device, stores } = basics;

  const isOn = (): boolean => stores.prefs.getState().notifyOnArrival;

  function missingPermission(mode: 'ask' | 'check'): Promise<ArrivalBlock | null> {
    return device.arrivalAlerts
      .missingPermission(mode, currentWords(basics).t('arrival.title'))
      .catch(() => 'unavailable');
  }

  function tryToRegister(): Promise<boolean> {
    return device.arrivalNotifier.register(BEACHES).then(
      () => true,
      () => false,
    );
  }

  async function switchOff(arrivalBlock: ArrivalBlock | null = null): Promise<void> {
    await stores.prefs.update(() => ({ notifyOnArrival: false, arrivalBlock }));
    // Should this fail, arrivals are still ignored, because the setting is off.
    await device.arrivalNotifier.clear().catch(() => undefined);
  }

  async function switchOn(): Promise<void> {
    const block = await missingPermission('ask');
    if (block) return switchOff(block);
    await stores.prefs.update(() => ({ notifyOnArrival: true, arrivalBlock: null }));
    if (!(await tryToRegister()) && isOn()) await switchOff('unavailable');
  }

  async function review(): Promise<void> {
    if (!isOn()) return;
    const block = await missingPermission('check');
    if (!isOn()) return;
    if (block && block !== 'unavailable') return switchOff(block);
    const isWatching = !block && (await tryToRegister());
    if (isOn()) await stores.prefs.update(() => ({ arrivalBlock: isWatching ? null : 'unavailable' }));
  }

  return { announce: (beachId) => announceArrival(basics, parts, beachId), switchOn, switchOff, review };
}
