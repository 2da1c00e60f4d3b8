import * as v from 'valibot';

import { IsoTimeSchema, MarkSchema, ReportListSchema } from '@/api/contract';
import { currentBeachId } from '@/config/beaches';
import type { FetchedReports } from '@/config/model';

const checkedAt = v.nullable(IsoTimeSchema);
const FetchedReportsSchema = v.object({ reports: ReportListSchema, checkedAt });

const schema = v.object({
  feed: v.fallback(v.nullable(FetchedReportsSchema), null),
  lists: v.fallback(v.record(v.string(), FetchedReportsSchema), {}),
  recent: v.fallback(v.nullable(v.object({ marks: v.array(MarkSchema), checkedAt })), null),
});
export type ReportCache = v.InferOutput<typeof schema>;

function atCurrentBeaches({ reports, checkedAt }: FetchedReports): FetchedReports {
  return {
    checkedAt,
    reports: reports.map((report) => ({ ...report, beachId: currentBeachId(report.beachId) })),
  };
}

function fromVersion1(state: unknown): Partial<ReportCache> {
  const { success, output } = v.safeParse(schema, state);
  if (!success) return {};
  return {
    feed: output.feed && atCurrentBeaches(output.feed),
    lists: Object.fromEntries(Object.entries(output.lists).map(([id, list]) => [id, atCurrentBeaches(list)])),
  };
}

/** Everyone's reports, as last fetched: the island's feed and marks, and a list for each beach opened. */
export const REPORTS_FORMAT = { schema, migrations: [fromVersion1] };
