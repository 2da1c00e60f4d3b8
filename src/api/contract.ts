import * as v from 'valibot';

import { MINUTE_MS } from '../config/durations.ts';
import { REPORT_TYPES } from '../config/model.ts';
import { REPORT_RULES } from '../config/rules.ts';

export const DELETE_SECRET_HEADER = 'X-Delete-Secret';

// The patterns alone let through dates that do not parse, and an age of NaN would pass for fresh.
const parses = v.check((text: string) => !Number.isNaN(Date.parse(text)), 'is not a real date');
const amount = v.pipe(v.number(), v.finite(), v.minValue(0));
const bearing = v.pipe(v.number(), v.finite());
const within = (limit: number) => v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));

export const IsoDateSchema = v.pipe(v.string(), v.isoDate(), parses);
export const IsoTimeSchema = v.pipe(v.string(), v.isoTimestamp(), parses);

export const ForecastDaySchema = v.object({
  cellId: v.string(),
  date: IsoDateSchema,
  windSpeedMaxKmh: amount,
  windDirDominantDeg: bearing,
  waveHeightMaxM: amount,
  waveDirDominantDeg: bearing,
  fetchedAt: IsoTimeSchema,
});

export const SightingSchema = v.object({
  id: v.string(),
  lat: within(90),
  lon: within(180),
  observedOn: IsoDateSchema,
  taxon: v.string(),
  verified: v.boolean(),
});

const SourceStatusSchema = v.object({ fetchedAt: v.nullable(IsoTimeSchema), stale: v.boolean() });

export const ForecastReplySchema = v.object({
  days: v.array(ForecastDaySchema),
  sightings: v.array(SightingSchema),
  sources: v.object({ wind: SourceStatusSchema, waves: SourceStatusSchema, sightings: SourceStatusSchema }),
  sample: v.boolean(),
});
export type ForecastReply = v.InferOutput<typeof ForecastReplySchema>;

export const ReportSchema = v.object({
  id: v.string(),
  beachId: v.string(),
  type: v.picklist(REPORT_TYPES),
  createdAt: IsoTimeSchema,
});

export const ReportListSchema = v.array(ReportSchema);

export const MarkSchema = v.object({ beachId: v.string(), date: IsoDateSchema });

/** As much of `/health` as shows that it is this server's. */
export const HealthSchema = v.object({ status: v.picklist(['ok', 'degraded']) });

export const ErrorReplySchema = v.object({ error: v.string(), message: v.string() });

export const NewReportSchema = v.strictObject({
  id: v.pipe(v.string(), v.uuid()),
  beachId: v.string(),
  type: v.picklist(REPORT_TYPES),
  deleteSecretHash: v.pipe(v.string(), v.hash(['sha256'])),
  ageMinutes: v.optional(
    v.pipe(
      v.number(),
      v.minValue(0),
      v.maxValue(REPORT_RULES.queuedForMs / MINUTE_MS),
      v.multipleOf(REPORT_RULES.ageStepMinutes),
    ),
  ),
});
export type NewReport = v.InferOutput<typeof NewReportSchema>;
