import * as v from 'valibot';

import { ForecastDaySchema, ForecastReplySchema, MarkSchema, ReportSchema, SightingSchema } from './contract';

// One entry that this release cannot read must not cost the rest of a reply, such as its red flags.

export function readableOf<T>(entries: readonly unknown[], schema: v.GenericSchema<unknown, T>): T[] {
  return entries.flatMap((entry) => {
    const parsed = v.safeParse(schema, entry);
    return parsed.success ? [parsed.output] : [];
  });
}

/** A list with no readable entry at all is refused, since it would pass for an empty one. */
function listOf<T>(schema: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, unknown[]> {
  return v.pipe(
    v.array(v.unknown()),
    v.check((entries) => entries.length === 0 || entries.some((entry) => v.is(schema, entry))),
  );
}

export const ReadableReportsSchema = v.pipe(
  listOf(v.object({ ...ReportSchema.entries, type: v.string() })),
  v.transform((entries) => readableOf(entries, ReportSchema)),
);

export const ReadableMarksSchema = v.pipe(
  listOf(MarkSchema),
  v.transform((entries) => readableOf(entries, MarkSchema)),
);

export const ReadableForecastSchema = v.pipe(
  v.object({
    ...ForecastReplySchema.entries,
    days: listOf(ForecastDaySchema),
    sightings: v.array(v.unknown()),
  }),
  v.transform((reply) => {
    const sightings = readableOf(reply.sightings, SightingSchema);
    const sources = { ...reply.sources };
    // A lost sighting lowers a score, so the reading has to say so. With none left, the last list stays.
    if (sightings.length < reply.sightings.length)
      sources.sightings = { stale: true, fetchedAt: sightings.length ? sources.sightings.fetchedAt : null };
    return { ...reply, days: readableOf(reply.days, ForecastDaySchema), sightings, sources };
  }),
);
