import type { Outbox } from './outbox';
import type { Refresh } from './refresh';
import type { Arrival } from '../arrival/arrival';
import type { Basics } from '../basics';
import type { ReadingsSource } from '../readings';
import { SYNC_RULES } from '@/config/rules';

interface Parts {
  readings: ReadingsSource;
  refresh: Refresh;
  outbox: Outbox;
  arrival: Arrival;
}

/** Runs the clock, the refreshes and the queue while the app is in the foreground. Returns the way to stop. */
export function keepInSync(
  { device, stores, clock }: Basics,
  { readings, refresh, outbox, arrival }: Parts,
): () => void {
  let timer: ReturnType<typeof setTimeout>;

  async function catchUp(): Promise<void> {
    readings.tick();
    // The forecast goes first, as it tells whether this is the server that the queued reports were meant for.
    await Promise.all([refresh.age(), outbox.review(), refresh.whatIsDue()]);
    await outbox.flush('due');
  }

  async function resume(): Promise<void> {
    readings.tick();
    // A sleeping tab misses what the others write, and a locked phone may have refused the first read.
    await stores.load();
    await Promise.all([refresh.reports(), catchUp(), arrival.review()]);
  }

  function scheduleTick(): void {
    clearTimeout(timer);
    const { tickMs } = SYNC_RULES;
    timer = setTimeout(
      () => {
        scheduleTick();
        if (device.isInForeground()) void catchUp();
      },
      tickMs - (clock.now().getTime() % tickMs),
    );
  }

  scheduleTick();
  // The cached reading comes first.
  device.afterPaint(() => device.isInForeground() && resume());
  const stops = [
    device.onForeground(resume),
    device.onConnectionChange(() => void refresh.all().then(() => outbox.flush('all'))),
    stores.clock.subscribe(scheduleTick),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
