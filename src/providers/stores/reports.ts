import * as v from 'valibot';

import { persistedStore } from './persisted-store';
import { IsoTimeSchema, ReportListSchema } from '@/api/contract';

const FetchedReportsSchema = v.object({ reports: ReportListSchema, checkedAt: IsoTimeSchema });

/** Everyone's reports, as last fetched: the island-wide feed, and a list for each beach opened. */
export const reportCache = persistedStore(
  'reports',
  1,
  v.object({
    feed: v.fallback(v.nullable(FetchedReportsSchema), null),
    lists: v.fallback(v.record(v.string(), FetchedReportsSchema), {}),
  }),
);
