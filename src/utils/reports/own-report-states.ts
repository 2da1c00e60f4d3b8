import type { IsoTime, Report } from '../../config/model.ts';

export const OWN_REPORT_STATUSES = [
  'QUEUED',
  'UNANSWERED',
  'SENT',
  'UNDO_OWED',
  'CANCEL_OWED',
  'UNDONE',
  'UNDO_REFUSED',
  'REFUSED',
  'EXPIRED',
] as const;
export type OwnReportStatus = (typeof OWN_REPORT_STATUSES)[number];

/** A report made on this device. Its times are the phone's own, without the clock's correction. */
export interface OwnReport extends Report {
  status: OwnReportStatus;
  movedAt: IsoTime;
  /** It went wrong, and its sender has not seen that yet. */
  untold: boolean;
  deleteSecretHash: string;
  /** Erased once the server would no longer take it. */
  deleteSecret: string | null;
}

/** `undo` is the user's, `post` and `expire` are the phone's, and the rest are the server's answers. */
export type Move = 'post' | 'expire' | 'undo' | 'stored' | 'refused' | 'deleted' | 'kept';

interface State {
  /** It counts, and is listed, on this phone. */
  stands?: true;
  /** It holds up another report from its beach. */
  guards?: true;
  owes?: 'POST' | 'DELETE';
  badNews?: true;
  moves: Partial<Record<Move, OwnReportStatus>>;
}

// A request that got no answer may have arrived: hence CANCEL_OWED, and `stored` after the phone gave up.
// prettier-ignore
export const OWN_REPORT_STATES: Record<OwnReportStatus, State> = {
  QUEUED:       { stands: true, guards: true, owes: 'POST', moves: { post: 'UNANSWERED', undo: 'UNDONE', expire: 'EXPIRED' } },
  UNANSWERED:   { stands: true, guards: true, owes: 'POST', moves: { stored: 'SENT', refused: 'REFUSED', undo: 'CANCEL_OWED', expire: 'EXPIRED' } },
  SENT:         { stands: true, guards: true,               moves: { undo: 'UNDO_OWED' } },
  UNDO_OWED:    { stands: true, owes: 'DELETE',             moves: { deleted: 'UNDONE', kept: 'UNDO_REFUSED' } },
  CANCEL_OWED:  { owes: 'DELETE',                           moves: { deleted: 'UNDONE', kept: 'UNDO_REFUSED', stored: 'UNDO_OWED' } },
  UNDONE:       {                                           moves: {} },
  UNDO_REFUSED: { stands: true, badNews: true,              moves: {} },
  REFUSED:      { badNews: true,                            moves: { stored: 'SENT' } },
  EXPIRED:      { badNews: true,                            moves: { stored: 'SENT' } },
};

export function stateOf(report: OwnReport): State {
  return OWN_REPORT_STATES[report.status];
}

/** A move that the report's state does not have, such as a late answer, leaves the same report. */
export function moved(report: OwnReport, move: Move, phoneNow: Date): OwnReport {
  const status = stateOf(report).moves[move];
  if (!status) return report;
  const untold = OWN_REPORT_STATES[status].badNews ?? false;
  return { ...report, status, movedAt: phoneNow.toISOString(), untold };
}
