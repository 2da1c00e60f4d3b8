import * as v from 'valibot';

import { persistedStore } from './persisted-store';
import { ReportSchema } from '@/api/contract';
import { OWN_REPORT_STATUSES } from '@/config/model';

const OwnReportSchema = v.object({
  ...ReportSchema.entries,
  status: v.picklist(OWN_REPORT_STATUSES),
  deleteSecretHash: v.string(),
  deleteSecret: v.nullable(v.string()),
  mayBeOnServer: v.boolean(),
});

/** One damaged report must not take the rest of the queue with it. */
const IntactReportsSchema = v.pipe(
  v.array(v.unknown()),
  v.transform((entries) => entries.filter((entry) => v.is(OwnReportSchema, entry))),
);

/** This device's own reports, oldest first. */
export const outbox = persistedStore('outbox', 1, v.object({ own: v.fallback(IntactReportsSchema, []) }));
