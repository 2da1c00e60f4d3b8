import type { Beach, IsoDate, Mark, Reading, Sighting } from '../../src/config/model.ts';
import type { IslandReadings } from '../../src/utils/reading/lower-nearby.ts';
import { outlooksFor } from '../../src/utils/reading/outlook.ts';
import { seenNearbyFor } from '../../src/utils/reading/seen-nearby.ts';
import { seededRandom } from '../random.ts';
import type { BeachDay } from './observations.ts';

/** What the app would have shown on one date, knowing only what was seen on earlier ones. */
export interface ReplayedDay extends IslandReadings {
  date: IsoDate;
  now: Date;
  /** What was then found at the beaches that have a reading. */
  observed: BeachDay[];
}

export const readingAt = (beach: Beach, day: ReplayedDay): Reading => day.outlooks.get(beach.id)![0]!;

/** Every date that has weather, with no reports. */
export function replay(days: readonly BeachDay[], isSighting: (day: BeachDay) => boolean): ReplayedDay[] {
  const seen: Sighting[] = days.filter(isSighting).map(({ beach, date }) => ({
    id: `${date} ${beach.id}`,
    lat: beach.lat,
    lon: beach.lon,
    observedOn: date,
    taxon: '',
    verified: true,
  }));

  return [...Map.groupBy(days, (day) => day.weather)].flatMap(([weather, observed]) => {
    if (!weather) return [];
    const now = new Date(weather.fetchedAt);
    const sightings = seen.filter((sighting) => sighting.observedOn < weather.date);
    const beaches = observed.map((day) => day.beach);
    const outlooks = outlooksFor(beaches, { days: [weather], sightings, reports: [] }, now);
    return { date: weather.date, now, observed, outlooks, seenNearby: new Map() };
  });
}

/** The same dates, had a random `share` of the beach-days with jellyfish been reported in the app. */
export function withMarks(
  replayed: readonly ReplayedDay[],
  days: readonly BeachDay[],
  { share, seed }: { share: number; seed: number },
): ReplayedDay[] {
  const random = seededRandom(seed);
  const marks: Mark[] = days
    .filter((day) => day.anySpecies && random() < share)
    .map(({ beach, date }) => ({ beachId: beach.id, date }));
  const beaches = [...new Set(days.map((day) => day.beach))];
  return replayed.map((day) => {
    const earlier = marks.filter((mark) => mark.date < day.date);
    return { ...day, seenNearby: seenNearbyFor(beaches, earlier, day.now) };
  });
}
