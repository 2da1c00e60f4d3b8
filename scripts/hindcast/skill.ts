import type { Level, Sighting } from '../../src/config/model.ts';
import { outlooksFor } from '../../src/utils/reading/outlook.ts';
import type { BeachDay } from './observations.ts';

export type Presence = (day: BeachDay) => boolean;

export interface Outcome {
  score: number;
  level: Level;
  present: boolean;
}

/** Reads each beach-day that has weather as the app would have, knowing only earlier days' sightings. */
export function outcomesFor(days: readonly BeachDay[], isSighting: Presence, isPresent: Presence): Outcome[] {
  const seen: Sighting[] = days.filter(isSighting).map(({ beach, date }) => ({
    id: `${date} ${beach.id}`,
    lat: beach.lat,
    lon: beach.lon,
    observedOn: date,
    taxon: '',
    verified: true,
  }));

  const byWeather = Map.groupBy(days, (day) => day.weather);
  return [...byWeather].flatMap(([weather, observed]) => {
    if (!weather) return [];
    const sightings = seen.filter((sighting) => sighting.observedOn < weather.date);
    const outlooks = outlooksFor(
      observed.map((day) => day.beach),
      { days: [weather], sightings, reports: [] },
      new Date(weather.fetchedAt),
    );
    return observed.map((day) => {
      const { score, level } = outlooks.get(day.beach.id)![0]!;
      return { score: score!, level, present: isPresent(day) };
    });
  });
}

/** The chance that a day with jellyfish outscores one without, ties counting half. NaN without both kinds. */
export function areaUnderCurve(outcomes: readonly Outcome[]): number {
  const present = outcomes.filter((outcome) => outcome.present);
  const absent = outcomes.filter((outcome) => !outcome.present);
  let wins = 0;
  for (const { score } of present) {
    for (const other of absent) wins += (Math.sign(score - other.score) + 1) / 2;
  }
  return wins / (present.length * absent.length);
}
