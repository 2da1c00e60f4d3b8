import { createHmac, randomBytes } from 'node:crypto';

import type { ReportKind, ReportType } from '../../src/config/model.ts';
import { REPORT_RULES } from '../../src/config/rules.ts';

const ALLOWANCES = { allClears: 12, warnings: 30, otherFlags: 30 } as const;
type Allowance = keyof typeof ALLOWANCES;

const ALLOWANCE_OF: Record<ReportKind, Allowance> = {
  redFlag: 'warnings',
  jellyfish: 'warnings',
  allClear: 'allClears',
  otherFlag: 'otherFlags',
};

/** So few that a million IPv4 addresses share each one: not even the key would lead back to a sender. */
const COUNTERS = 4096;

/** What one sender may report across the island. It is held in memory, with no address, beach or report. */
export class SenderLimit {
  #windowStartMs = -Infinity;
  #key = Buffer.alloc(0);
  readonly #counts = new Map<`${Allowance} ${number}`, number>();

  allows(sender: string, type: ReportType, now: Date): boolean {
    const allowance = ALLOWANCE_OF[REPORT_RULES.kindOf[type]];
    return (this.#counts.get(`${allowance} ${this.#counterOf(sender, now)}`) ?? 0) < ALLOWANCES[allowance];
  }

  count(sender: string, type: ReportType, now: Date): void {
    const name = `${ALLOWANCE_OF[REPORT_RULES.kindOf[type]]} ${this.#counterOf(sender, now)}` as const;
    this.#counts.set(name, (this.#counts.get(name) ?? 0) + 1);
  }

  /** Forgets the key and the counts when their window is over, or the clock has been set back before it. */
  #renewWindow(now: Date): void {
    const elapsedMs = now.getTime() - this.#windowStartMs;
    if (elapsedMs >= 0 && elapsedMs < REPORT_RULES.countsForMs) return;
    this.#windowStartMs = now.getTime();
    this.#key = randomBytes(32);
    this.#counts.clear();
  }

  #counterOf(sender: string, now: Date): number {
    this.#renewWindow(now);
    return createHmac('sha256', this.#key).update(sender).digest().readUInt16BE() % COUNTERS;
  }
}
