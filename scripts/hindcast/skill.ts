import type { Level } from '../../src/config/model.ts';
import { SCORE_RULES } from '../../src/config/rules.ts';
import { lowerNearbyFor } from '../../src/utils/reading/lower-nearby.ts';
import type { BeachDay } from './observations.ts';
import { readingAt, type ReplayedDay } from './replay.ts';

export type Presence = (day: BeachDay) => boolean;

export interface Outcome {
  level: Level;
  marked: boolean;
  /** Orders beach-days by their days with a mark nearby, and then by score. */
  rank: number;
  present: boolean;
}

/** Whether there were jellyfish at each beach that one swimmer could have picked. */
export type Choice = Record<'stay' | 'nearestLow' | 'offered', boolean>;

export function outcomesOf(replayed: readonly ReplayedDay[], isPresent: Presence): Outcome[] {
  return replayed.flatMap((day) =>
    day.observed.map((found) => {
      const { score, level } = readingAt(found.beach, day);
      const markedDays = day.seenNearby.get(found.beach.id)?.days ?? 0;
      const rank = markedDays * (SCORE_RULES.maxScore + 1) + score!;
      return { level, marked: markedDays > 0, rank, present: isPresent(found) };
    }),
  );
}

/** One for each beach-day on which the app would have offered a Low beach that was observed too. */
export function choicesOf(replayed: readonly ReplayedDay[], isPresent: Presence): Choice[] {
  return replayed.flatMap((day) => {
    const present = new Map(day.observed.map((found) => [found.beach, isPresent(found)]));
    const beaches = [...present.keys()];
    return beaches.flatMap((beach) => {
      const offered = lowerNearbyFor(beach, beaches, day)[0]?.[0]?.beach;
      if (!offered || readingAt(offered, day).level !== 'LOW') return [];
      const ownMarks = new Map([...day.seenNearby].filter(([id]) => id === beach.id));
      const nearestLow = lowerNearbyFor(beach, beaches, { ...day, seenNearby: ownMarks })[0]![0]!.beach;
      return {
        stay: present.get(beach)!,
        nearestLow: present.get(nearestLow)!,
        offered: present.get(offered)!,
      };
    });
  });
}

/** NaN of nothing. */
export const shareTrue = (values: readonly boolean[]): number =>
  values.filter(Boolean).length / values.length;

export const presentShare = (outcomes: readonly Outcome[]): number =>
  shareTrue(outcomes.map(({ present }) => present));

/** The chance that a day with jellyfish outranks one without, ties counting half. NaN without both kinds. */
export function areaUnderCurve(outcomes: readonly Outcome[]): number {
  const byRank = [...Map.groupBy(outcomes, ({ rank }) => rank)].sort(([first], [second]) => first - second);
  let wins = 0;
  let absentBelow = 0;
  for (const [, tied] of byRank) {
    const absent = tied.filter(({ present }) => !present).length;
    wins += (tied.length - absent) * (absentBelow + absent / 2);
    absentBelow += absent;
  }
  return wins / ((outcomes.length - absentBelow) * absentBelow);
}
