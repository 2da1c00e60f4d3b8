import type { NewReport } from '../../src/api/contract.ts';
import type { Report } from '../../src/config/model.ts';
import type { Clock } from '../context.ts';
import type { DatabaseHealth } from '../database-health.ts';
import type { Pacer } from '../pacer.ts';
import type { ReportStore } from './report-store.ts';
import { SenderLimit } from './sender-limit.ts';

export type Limit = 'beachLimit' | 'senderLimit';

/** Since the server started. A retry of a report that was taken is in none of them. */
export interface IntakeCounts {
  taken: number;
  /** Those of `taken` that no sender's limit applied to. */
  takenWithoutSender: number;
  refusedBy: Record<Limit | 'database', number>;
}

interface IntakeContext {
  reports: ReportStore;
  pacer: Pacer;
  databaseHealth: DatabaseHealth;
  now: Clock;
}

/** Takes a new report through its sender's limit to the store, and counts how that went. */
export class Intake {
  readonly counts: IntakeCounts = {
    taken: 0,
    takenWithoutSender: 0,
    refusedBy: { beachLimit: 0, senderLimit: 0, database: 0 },
  };
  readonly #senders = new SenderLimit();
  readonly #context: IntakeContext;

  constructor(context: IntakeContext) {
    this.#context = context;
  }

  /** Gives the stored report, or the limit that refused it. */
  async take(report: NewReport, sender: string | null): Promise<Report | Limit> {
    try {
      const result = await this.#context.pacer.write(() => this.#store(report, sender));
      if (typeof result === 'string') this.counts.refusedBy[result]++;
      return result;
    } catch (error) {
      this.counts.refusedBy.database++;
      throw error;
    }
  }

  #store(report: NewReport, sender: string | null): Report | Limit {
    const { reports, databaseHealth } = this.#context;
    const now = this.#context.now();
    const isNew = !reports.knows(report.id);
    if (isNew && sender !== null && !this.#senders.allows(sender, report.type, now)) return 'senderLimit';

    const stored = reports.add(report, now);
    if (stored && isNew) {
      databaseHealth.worked();
      this.counts.taken++;
      if (sender === null) this.counts.takenWithoutSender++;
      else this.#senders.count(sender, report.type, now);
    }
    return stored ?? 'beachLimit';
  }
}
