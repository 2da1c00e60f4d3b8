import { isAttemptDue, refreshFeed, refreshIsland, refreshIslandIfDue } from './refresh';
import { ageOutbox, flushOutbox, hasRequestsOwed } from './report-queue';
import { afterPaint, isInForeground, onConnectionChange, onForeground } from '@/api/device/app-events';
import { SECOND_MS } from '@/config/durations';
import { reviewArrivalWatch } from '@/providers/arrival/watch';
import { tick } from '@/providers/stores/clock';
import { loadStores } from '@/providers/stores/load';

/** Divides a minute, so that a tick falls on the island's midnight. */
const TICK_MS = 15 * SECOND_MS;

async function catchUp(): Promise<void> {
  tick();
  // The forecast goes first, as it tells whether this is the server that the queued reports were meant for.
  await Promise.all([loadStores(), ageOutbox(), refreshIslandIfDue()]);
  if (hasRequestsOwed() && isAttemptDue('outbox', 0)) await flushOutbox();
}

function resume(): void {
  void refreshFeed();
  void catchUp();
  void reviewArrivalWatch();
}

/** Runs the clock, the refreshes and the queue while the app is in the foreground. Returns the way to stop. */
export function keepInSync(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        if (isInForeground()) void catchUp();
      },
      TICK_MS - (Date.now() % TICK_MS),
    );
  }

  scheduleTick();
  // The cached reading comes first.
  afterPaint(() => isInForeground() && resume());
  const stops = [
    onForeground(resume),
    onConnectionChange(() => void refreshIsland().then(flushOutbox)),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
