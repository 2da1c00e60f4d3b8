import type { Beach, Level, Reading, ReasonParams, SeenNearby } from '../../config/model.ts';
import { LOWER_NEARBY_RULES } from '../../config/rules.ts';
import type { BeachAtDistance } from '../geo/nearest-beaches.ts';
import { boxed, isWithin } from '../geo/neighbours.ts';
import { kmBetweenBeaches } from '../shore.ts';

export interface IslandReadings {
  outlooks: ReadonlyMap<string, readonly Reading[]>;
  seenNearby: ReadonlyMap<string, SeenNearby>;
}

/** The levels worth going to from each level. The next is tried only when no beach has the first. */
const OFFERED_LEVELS: Record<Level, readonly Level[]> = {
  LOW: ['LOW'],
  WATCH: ['LOW'],
  ELEVATED: ['LOW', 'WATCH'],
  NONE: ['LOW'],
};

/** A REPORT reason always stands first. */
function todaysReport(outlook: readonly Reading[] | undefined): ReasonParams['REPORT'] | undefined {
  const reason = outlook?.[0]?.reasons[0];
  return reason?.kind === 'REPORT' ? reason.params : undefined;
}

function easiestThenNearest(first: BeachAtDistance, second: BeachAtDistance): number {
  return (
    Number(second.beach.access === 'EASY') - Number(first.beach.access === 'EASY') ||
    first.km - second.km ||
    (first.beach.id < second.beach.id ? -1 : 1)
  );
}

/**
 * Where to swim instead, for each day of the beach's outlook: null on a day that calls for no other beach,
 * and an empty list on one that does but has none to offer.
 */
export function lowerNearbyFor(
  beach: Beach,
  beaches: readonly Beach[],
  { outlooks, seenNearby }: IslandReadings,
): (BeachAtDistance[] | null)[] {
  const { withinKm, clearOfRedFlagKm, offers } = LOWER_NEARBY_RULES;
  const suitable = beaches
    .filter(({ id, access }) => id !== beach.id && access !== 'HARD' && !seenNearby.has(id))
    .map(boxed)
    .filter(isWithin(withinKm, boxed(beach)));
  const inReach = suitable
    .map((other) => ({ beach: other.beach, km: kmBetweenBeaches(beach, other.beach) }))
    .sort(easiestThenNearest);

  // A red flag may be for surf, which the next cove shares; and nobody has checked an all-clear.
  const nearRedFlag = new Set(
    beaches
      .filter(({ id }) => todaysReport(outlooks.get(id))?.type === 'FLAG_RED')
      .flatMap((flagged) => suitable.filter(isWithin(clearOfRedFlagKm, boxed(flagged))))
      .map((other) => other.beach),
  );
  const inReachToday = inReach.filter(
    ({ beach: other }) =>
      !nearRedFlag.has(other) && todaysReport(outlooks.get(other.id))?.effect !== 'LOWERED',
  );

  return outlooks.get(beach.id)!.map(({ level }, day) => {
    if (level !== 'WATCH' && level !== 'ELEVATED' && !seenNearby.has(beach.id)) return null;
    for (const offered of OFFERED_LEVELS[level]) {
      const found = (day === 0 ? inReachToday : inReach).filter(
        (other) => outlooks.get(other.beach.id)?.[day]?.level === offered,
      );
      if (found.length > 0) return found.slice(0, offers);
    }
    return [];
  });
}
