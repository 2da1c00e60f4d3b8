import { shallow } from 'zustand/shallow';

import { deleteReport, postReport } from '@/api/client';
import { newReportKeys } from '@/api/device/report-keys';
import type { OwnReport, ReportType } from '@/config/model';
import { attempt } from '@/providers/stores/attempts';
import { outbox } from '@/providers/stores/outbox';
import { agedOutbox, ageMinutesToSend, guardMinutesLeft, isInUndoWindow } from '@/utils/reports/own-reports';

const ownReports = (): OwnReport[] => outbox.use.getState().own;
const ownReport = (id: string): OwnReport | undefined => ownReports().find((report) => report.id === id);

function amend(id: string, change: Partial<OwnReport>): Promise<boolean> {
  return outbox.update(({ own }) => ({
    own: own.map((report) => (report.id === id ? { ...report, ...change } : report)),
  }));
}

/** Expires queued reports and erases secrets whose time is up. */
export async function ageOutbox(): Promise<void> {
  await outbox.update(({ own }) => {
    const aged = agedOutbox(own, new Date());
    return shallow(own, aged) ? undefined : { own: aged };
  });
}

/** Resolves to whether the server answered. */
async function send(report: OwnReport): Promise<boolean> {
  const { id, beachId, type, deleteSecretHash } = report;
  // Saved before the request leaves, so that an undo after a crash still tells the server.
  if (!report.mayBeOnServer) await amend(id, { mayBeOnServer: true });
  if (ownReport(id)?.status !== 'QUEUED') return true;

  const ageMinutes = ageMinutesToSend(report, new Date());
  const reply = await postReport({
    id,
    beachId,
    type,
    deleteSecretHash,
    ...(ageMinutes > 0 && { ageMinutes }),
  });
  if (reply.kind === 'failed') return false;
  if (ownReport(id)?.status === 'QUEUED')
    await amend(id, { status: reply.kind === 'ok' ? 'SENT' : 'REFUSED' });
  return true;
}

/** Resolves to whether the server is now known not to have the report. */
async function withdraw({ id, deleteSecret }: OwnReport): Promise<boolean> {
  const reply = await deleteReport(id, deleteSecret ?? '');
  const gone = reply.kind === 'ok' || (reply.kind === 'refused' && reply.status === 404);
  if (gone) await amend(id, { status: 'UNDONE', mayBeOnServer: false });
  return gone;
}

function isOwed(report: OwnReport): boolean {
  return (
    report.status === 'QUEUED' ||
    (report.status === 'UNDONE' && report.mayBeOnServer && report.deleteSecret !== null)
  );
}

export function hasRequestsOwed(): boolean {
  return ownReports().some(isOwed);
}

/** Tries once each request that the outbox owes the server, including those added meanwhile. */
export function flushOutbox(): Promise<void> {
  return attempt('outbox', async () => {
    const tried = new Set<string>();
    let allAnswered = true;
    for (;;) {
      await ageOutbox();
      const next = ownReports().find((report) => isOwed(report) && !tried.has(report.id));
      if (!next) return allAnswered;
      tried.add(next.id);
      const answered = await (next.status === 'QUEUED' ? send(next) : withdraw(next));
      allAnswered &&= answered;
    }
  });
}

export async function submitReport(beachId: string, type: ReportType): Promise<void> {
  const keys = await newReportKeys();
  await outbox.update(({ own }) => {
    const now = new Date();
    if (guardMinutesLeft(own, beachId, now) > 0) return undefined;
    return {
      own: [
        ...own,
        { ...keys, beachId, type, createdAt: now.toISOString(), status: 'QUEUED', mayBeOnServer: false },
      ],
    };
  });
  await flushOutbox();
}

/** Resolves to whether the report is gone for certain. A queued one is cancelled either way. */
export async function undoReport(id: string): Promise<boolean> {
  const report = ownReport(id);
  if (!report || !isInUndoWindow(report, new Date())) return false;
  if (report.status === 'QUEUED') await amend(id, { status: 'UNDONE' });
  return !ownReport(id)?.mayBeOnServer || withdraw(report);
}
