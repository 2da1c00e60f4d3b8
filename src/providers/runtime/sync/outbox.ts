import type { Refresh } from './refresh';
import type { Basics } from '../basics';
import type { ReportType } from '@/config/model';
import { type Move, moved, type OwnReport, stateOf } from '@/utils/reports/own-report-states';
import { agedOutbox, ageMinutesToSend, canUndo, guardMinutesLeft } from '@/utils/reports/own-reports';

export interface Outbox {
  submit(beachId: string, type: ReportType): Promise<void>;
  undo(id: string): Promise<void>;
  /** The sender has now seen what went wrong with this report. */
  markTold(id: string): Promise<unknown>;
  /** Expires reports, erases secrets, and notices those that the server has listed without answering. */
  review(): Promise<unknown>;
  /** Makes each request that is owed to the server. `due` leaves out those that have only just failed. */
  flush(which: 'all' | 'due'): Promise<void>;
}

/** Only the server's own codes settle an undo. A proxy's 404 says nothing about the report. */
const UNDO_ANSWERS = new Map<string | undefined, Move>([
  ['unknown_report', 'deleted'],
  ['too_late', 'kept'],
  ['wrong_secret', 'kept'],
]);

/** Deletes nothing, but still gets the server to say whether the report is there. */
const ERASED_SECRET = 'erased';

export function createOutbox({ client, device, stores, clock, attempts }: Basics, refresh: Refresh): Outbox {
  const ownReports = (): OwnReport[] => stores.outbox.getState().own;

  function amend(id: string, change: (report: OwnReport) => OwnReport): Promise<unknown> {
    return stores.outbox.update(({ own }) => ({
      own: own.map((report) => (report.id === id ? change(report) : report)),
    }));
  }

  function move(id: string, step: Move): Promise<unknown> {
    const phoneNow = clock.phoneNow();
    return amend(id, (report) => moved(report, step, phoneNow));
  }

  async function post({ id, beachId, type, deleteSecretHash }: OwnReport): Promise<Move | undefined> {
    // Saved before the request leaves, so that an undo after a crash still tells the server.
    await move(id, 'post');
    const report = ownReports().find((mine) => mine.id === id && mine.status === 'UNANSWERED');
    if (!report) return undefined;
    const ageMinutes = ageMinutesToSend(report, clock.phoneNow());
    const reply = await client.postReport({
      id,
      beachId,
      type,
      deleteSecretHash,
      ...(ageMinutes > 0 && { ageMinutes }),
    });
    return ({ ok: 'stored', refused: 'refused', failed: undefined } as const)[reply.kind];
  }

  async function withdraw({ id, deleteSecret }: OwnReport): Promise<Move | undefined> {
    const reply = await client.deleteReport(id, deleteSecret ?? ERASED_SECRET);
    if (reply.kind === 'failed') return undefined;
    return reply.kind === 'ok' ? 'deleted' : UNDO_ANSWERS.get(reply.code);
  }

  async function settle(report: OwnReport, which: 'all' | 'due'): Promise<void> {
    const { owes } = stateOf(report);
    if (!owes || (which === 'due' && !attempts.isDue(`${owes} ${report.id}`, 0))) return;
    await attempts.run(`${owes} ${report.id}`, async () => {
      const answer = await (owes === 'POST' ? post(report) : withdraw(report));
      if (!answer) return false;
      await move(report.id, answer);
      device.afterPaint(refresh.reportsAnew);
      return true;
    });
  }

  function review(): Promise<unknown> {
    const phoneNow = clock.phoneNow();
    const { feed, lists } = stores.reports.getState();
    const isServed = ({ id, beachId }: OwnReport): boolean =>
      [feed, lists[beachId]].some((fetched) => fetched?.reports.some((report) => report.id === id));
    return stores.outbox.update(({ own }) => ({
      own: agedOutbox(own, phoneNow).map((report) =>
        isServed(report) ? moved(report, 'stored', phoneNow) : report,
      ),
    }));
  }

  async function flush(which: 'all' | 'due'): Promise<void> {
    await review();
    await Promise.all(ownReports().map((report) => settle(report, which)));
  }

  async function submit(beachId: string, type: ReportType): Promise<void> {
    const keys = await device.newReportKeys();
    const phoneNow = clock.phoneNow();
    const createdAt = phoneNow.toISOString();
    const report: OwnReport = {
      ...keys,
      beachId,
      type,
      createdAt,
      status: 'QUEUED',
      movedAt: createdAt,
      untold: false,
    };
    await stores.outbox.update(({ own }) =>
      guardMinutesLeft(own, beachId, phoneNow) > 0 ? undefined : { own: [...own, report] },
    );
    await flush('all');
  }

  async function undo(id: string): Promise<void> {
    const phoneNow = clock.phoneNow();
    await amend(id, (report) => (canUndo(report, phoneNow) ? moved(report, 'undo', phoneNow) : report));
    await flush('all');
  }

  function markTold(id: string): Promise<unknown> {
    const movedAt = clock.phoneNow().toISOString();
    return amend(id, (report) => (report.untold ? { ...report, untold: false, movedAt } : report));
  }

  return { submit, undo, markTold, review, flush };
}
