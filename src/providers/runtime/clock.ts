import type { Stores } from './stores/stores';
import type { Attempts } from './sync/attempts';
import type { Client } from '@/api/client';
import type { IsoTime } from '@/config/model';
import { CLOCK_TOLERANCE_MS } from '@/config/rules';
import { shifted } from '@/utils/time/age';

export interface Clock {
  /** The phone's time plus the stored correction: what every reading goes by. */
  now(): Date;
  /** For stamps that the phone makes itself, which thereby move with each new correction. */
  phoneNow(): Date;
  corrected(phoneTime: IsoTime): IsoTime;
  /**
   * Hands `keep` whether a reply's `Date` agrees with the clock, at once, so that a warning waits for nothing.
   * If it does not, corrects the clock, and calls `keep` again if it then does. Resolves to the last answer.
   */
  check(date: Date | undefined, keep: (agreed: boolean) => Promise<unknown>): Promise<boolean>;
}

const agree = (first: Date, second: Date): boolean =>
  Math.abs(first.getTime() - second.getTime()) <= CLOCK_TOLERANCE_MS;

export function createClock(
  phoneNow: () => Date,
  { client, stores, attempts }: { client: Client; stores: Stores; attempts: Attempts },
): Clock {
  const correctionMs = (): number => stores.clock.getState().correctionMs;
  const now = (): Date => new Date(phoneNow().getTime() + correctionMs());

  // Only /health is never cached, and a cached `Date` would make old data look new.
  async function correct(): Promise<boolean> {
    const askedAt = phoneNow();
    const reply = await client.getHealth();
    // An app that was suspended meanwhile holds an old reply.
    if (reply.kind !== 'ok' || !reply.date || !agree(askedAt, phoneNow())) return false;
    const offMs = reply.date.getTime() - phoneNow().getTime();
    await stores.clock.update(() => ({ correctionMs: offMs }));
    return true;
  }

  async function check(
    date: Date | undefined,
    keep: (agreed: boolean) => Promise<unknown>,
  ): Promise<boolean> {
    const agreed = !date || agree(date, now());
    await keep(agreed);
    if (agreed) return true;
    await attempts.run('clock', correct);
    return agree(date, now()) && check(date, keep);
  }

  return { now, phoneNow, corrected: (phoneTime) => shifted(phoneTime, correctionMs()), check };
}
