import type { Place } from '../../config/places.ts';
import type { Fix, Whereabouts } from '../../config/whereabouts.ts';
import { haversineKm } from '../geo/distance.ts';
import { type BeachAtDistance, nearestBeaches } from '../geo/nearest-beaches.ts';

/** No town on Mallorca is over 23 km from a beach, and Menorca begins at 38. */
const ON_ISLAND_WITHIN_KM = 30;
/** Two fixes of a phone that lies still can be this far apart. */
const STILL_WITHIN_M = 200;

/** Why Nearby cannot measure from the phone. */
export type Obstacle = Exclude<Whereabouts, { kind: 'fix' }> | { kind: 'far' };

/** What Nearby measures from. */
export type Origin =
  | { kind: 'waiting' }
  | { kind: 'phone'; fix: Fix; outdated: boolean; rows: BeachAtDistance[] }
  | { kind: 'place'; place: Place; obstacle: Obstacle; rows: BeachAtDistance[] }
  | { kind: 'nowhere'; obstacle: Obstacle };

/** The fixes since the phone last moved. */
export interface Stay {
  first: Fix;
  latest: Fix;
}

/** A look that fails leaves the stay as it was. A refusal ends it. */
export function stayAfter(stay: Stay | undefined, whereabouts: Whereabouts | undefined): Stay | undefined {
  if (whereabouts?.kind !== 'fix') return whereabouts?.kind === 'denied' ? undefined : stay;
  const { fix } = whereabouts;
  const still = stay && haversineKm(stay.first, fix) * 1000 <= Math.max(STILL_WITHIN_M, fix.errorM);
  return { first: still ? stay.first : fix, latest: fix };
}

export function originOf(
  whereabouts: Whereabouts | undefined,
  stay: Stay | undefined,
  place: Place | undefined,
): Origin {
  if (!whereabouts) return { kind: 'waiting' };
  if (stay) {
    const rows = nearestBeaches(stay.latest);
    if (rows[0]!.km <= ON_ISLAND_WITHIN_KM)
      return { kind: 'phone', fix: stay.latest, outdated: whereabouts.kind !== 'fix', rows };
  }
  const obstacle: Obstacle = whereabouts.kind === 'fix' ? { kind: 'far' } : whereabouts;
  return place
    ? { kind: 'place', place, obstacle, rows: nearestBeaches(place) }
    : { kind: 'nowhere', obstacle };
}
