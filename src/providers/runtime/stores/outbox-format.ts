import * as v from 'valibot';

import type { StoredFormat } from './stored-key';
import { IsoTimeSchema, ReportSchema } from '@/api/contract';
import { readableOf } from '@/api/readable-replies';
import { currentBeachId } from '@/config/beaches';
import { REPORT_RULES } from '@/config/rules';
import {
  OWN_REPORT_STATES,
  OWN_REPORT_STATUSES,
  type OwnReport,
  type OwnReportStatus,
} from '@/utils/reports/own-report-states';
import { shifted } from '@/utils/time/age';

const SHARED_FIELDS = {
  ...ReportSchema.entries,
  status: v.picklist(OWN_REPORT_STATUSES),
  deleteSecretHash: v.string(),
  deleteSecret: v.nullable(v.string()),
};

/** One damaged report must not take the rest of the queue with it. */
function outboxOf<T>(report: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, { own: T[] }> {
  const intact = v.pipe(
    v.array(v.unknown()),
    v.transform((entries) => readableOf(entries, report)),
  );
  return v.fallback(v.object({ own: intact }), { own: [] });
}

const Version1Schema = outboxOf(v.object({ ...SHARED_FIELDS, mayBeOnServer: v.boolean() }));
const ONCE_POSTED: Partial<Record<OwnReportStatus, OwnReportStatus>> = {
  QUEUED: 'UNANSWERED',
  UNDONE: 'CANCEL_OWED',
};

function fromVersion1(state: unknown): { own: OwnReport[] } {
  const own = v.parse(Version1Schema, state).own.map(({ mayBeOnServer, ...report }) => ({
    ...report,
    beachId: currentBeachId(report.beachId),
    status: (mayBeOnServer && ONCE_POSTED[report.status]) || report.status,
    // The latest that it can have been sent, so that no feed from before then is taken to have dropped it.
    movedAt:
      report.status === 'SENT' ? shifted(report.createdAt, REPORT_RULES.queuedForMs) : report.createdAt,
    untold: OWN_REPORT_STATES[report.status].badNews ?? false,
  }));
  return { own };
}

/** This device's own reports, oldest first. */
export const OUTBOX_FORMAT: StoredFormat<{ own: OwnReport[] }> = {
  schema: outboxOf(v.object({ ...SHARED_FIELDS, movedAt: IsoTimeSchema, untold: v.boolean() })),
  migrations: [fromVersion1],
};
