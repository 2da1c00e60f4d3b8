import {
  type ForecastDay,
  type IsoDate,
  type Sighting,
  type Source,
  SOURCES,
  type SourceStatus,
} from '../../config/model.ts';
import { mergeForecastDays } from './merge-days.ts';

interface IslandForecast {
  days: ForecastDay[];
  sightings: Sighting[];
  sources: Record<Source, SourceStatus>;
  sample: boolean;
}

/** What the phone holds after a reply. A server that has lost its data cannot erase the phone's. */
export function mergeReply(
  held: IslandForecast | null,
  reply: IslandForecast,
  keepFrom: IsoDate,
): IslandForecast {
  if (!held || held.sample !== reply.sample) return reply;
  const sources = { ...reply.sources };
  for (const source of SOURCES) {
    if (sources[source].fetchedAt === null) sources[source] = { ...held.sources[source], stale: true };
  }
  return {
    days: mergeForecastDays(held.days, reply.days, keepFrom),
    sightings: reply.sources.sightings.fetchedAt === null ? held.sightings : reply.sightings,
    sources,
    sample: reply.sample,
  };
}
