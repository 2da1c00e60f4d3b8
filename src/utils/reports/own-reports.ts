import { MINUTE_MS } from '../../config/durations.ts';
import type { OwnReport } from '../../config/model.ts';
import { REPORT_RULES } from '../../config/rules.ts';
import { ageMs } from '../time/age.ts';

/** Not undone, refused or expired. */
export function stands(report: OwnReport): boolean {
  return report.status === 'QUEUED' || report.status === 'SENT';
}

export function isInUndoWindow(report: OwnReport, now: Date): boolean {
  return report.deleteSecret !== null && ageMs(report.createdAt, now) < REPORT_RULES.undoWindowMs;
}

/** Whole minutes until this device may report from the beach again; 0 when it may now. */
export function guardMinutesLeft(own: readonly OwnReport[], beachId: string, now: Date): number {
  const leftMs = own
    .filter((report) => report.beachId === beachId && stands(report))
    .map((report) => REPORT_RULES.guardMs - ageMs(report.createdAt, now));
  return Math.ceil(Math.max(0, ...leftMs) / MINUTE_MS);
}

/** Rounded up, so that a queued report never poses as newer than it is. */
export function ageMinutesToSend(report: OwnReport, now: Date): number {
  const step = REPORT_RULES.ageStepMinutes;
  return Math.ceil(Math.floor(ageMs(report.createdAt, now) / MINUTE_MS) / step) * step;
}

/** What time alone does to the outbox. Untouched reports keep their identity. */
export function agedOutbox(own: readonly OwnReport[], now: Date): OwnReport[] {
  return own.flatMap((report) => {
    const age = ageMs(report.createdAt, now);
    if (age > REPORT_RULES.countsForMs) return [];
    const expired = report.status === 'QUEUED' && age > REPORT_RULES.queuedForMs;
    if (expired) return { ...report, status: 'EXPIRED', deleteSecret: null };
    return report.deleteSecret === null || isInUndoWindow(report, now)
      ? report
      : { ...report, deleteSecret: null };
  });
}

/** The report whose fate the beach's screen should tell: the latest, while there is something to say or do. */
export function reportToFollow(own: readonly OwnReport[], beachId: string, now: Date): OwnReport | undefined {
  const latest = own.filter((report) => report.beachId === beachId).at(-1);
  if (!latest) return undefined;
  const settled = latest.status === 'SENT' || latest.status === 'UNDONE';
  return !settled || isInUndoWindow(latest, now) ? latest : undefined;
}
