import { MINUTE_MS } from '../../config/durations.ts';
import type { IsoTime } from '../../config/model.ts';
import { REPORT_RULES, REQUEST_TIMEOUT_MS } from '../../config/rules.ts';
import { isWarning } from '../reading/overrides.ts';
import { ageMs, isAhead } from '../time/age.ts';
import { moved, type OwnReport, stateOf } from './own-report-states.ts';

export function canUndo(report: OwnReport, phoneNow: Date): boolean {
  return (
    stateOf(report).moves.undo !== undefined &&
    report.deleteSecret !== null &&
    ageMs(report.createdAt, phoneNow) < REPORT_RULES.undoWindowMs
  );
}

/** Whole minutes until this device may report from the beach again; 0 when it may now. */
export function guardMinutesLeft(own: readonly OwnReport[], beachId: string, phoneNow: Date): number {
  const leftMs = own
    .filter((report) => report.beachId === beachId && stateOf(report).guards)
    .map((report) => REPORT_RULES.guardMs - ageMs(report.createdAt, phoneNow));
  return Math.ceil(Math.max(0, ...leftMs) / MINUTE_MS);
}

/** A warning's age is rounded down and any other's up, so that a red flag never lands under an earlier green. */
export function ageMinutesToSend(report: OwnReport, phoneNow: Date): number {
  const age = ageMs(report.createdAt, phoneNow);
  const leavesAtOnce = age < REQUEST_TIMEOUT_MS;
  const round = isWarning(report.type) || leavesAtOnce ? Math.floor : Math.ceil;
  return round(age / MINUTE_MS / REPORT_RULES.ageStepMinutes) * REPORT_RULES.ageStepMinutes;
}

function hasExpired({ type, createdAt }: OwnReport, phoneNow: Date): boolean {
  // After the clock is set back, a report is of unknown age, and only a warning is still worth sending.
  if (isAhead(createdAt, phoneNow)) return !isWarning(type);
  return ageMs(createdAt, phoneNow) > REPORT_RULES.queuedForMs;
}

function needsSecret(report: OwnReport, phoneNow: Date): boolean {
  if (stateOf(report).owes !== 'DELETE') return ageMs(report.createdAt, phoneNow) < REPORT_RULES.undoWindowMs;
  // The server's window runs from receipt, which was at the latest one request after the undo.
  return ageMs(report.movedAt, phoneNow) <= REPORT_RULES.undoWindowMs + REQUEST_TIMEOUT_MS;
}

/** What time alone does to the outbox. */
export function agedOutbox(own: readonly OwnReport[], phoneNow: Date): OwnReport[] {
  const notAhead = (time: IsoTime): IsoTime => (ageMs(time, phoneNow) > 0 ? time : phoneNow.toISOString());
  return own
    .map((report) => (hasExpired(report, phoneNow) ? moved(report, 'expire', phoneNow) : report))
    .filter((report) => ageMs(report.movedAt, phoneNow) <= REPORT_RULES.keptForMs)
    .map((report) => ({
      ...report,
      createdAt: notAhead(report.createdAt),
      movedAt: notAhead(report.movedAt),
      deleteSecret: needsSecret(report, phoneNow) ? report.deleteSecret : null,
    }));
}

/** The reports whose fate a beach's screen tells: any that is open or untold, and the latest for a while. */
export function reportsToFollow(own: readonly OwnReport[], beachId: string, phoneNow: Date): OwnReport[] {
  const atBeach = own.filter((report) => report.beachId === beachId);
  return atBeach.filter((report) => {
    const { owes, badNews } = stateOf(report);
    const isRecent = ageMs(report.movedAt, phoneNow) < REPORT_RULES.undoWindowMs;
    const stillMatters = report === atBeach.at(-1) || (badNews && stateOf(report).stands);
    return owes || report.untold || (isRecent && stillMatters);
  });
}
