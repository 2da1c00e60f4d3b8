import { ARRIVAL_RULES, type Circle, type Crossing } from '../../config/arrival.ts';
import type { Beach, Point } from '../../config/model.ts';
import type { Position } from '../../config/whereabouts.ts';
import { nearestBeaches } from '../geo/nearest-beaches.ts';
import { beachIdOf, circlesOf, metresBetween } from './circles.ts';

export interface Presence {
  /** The ids of the circles that a fix has put the phone in, and that it has not left since. */
  inside: string[];
  /** The id of the beach that it has just arrived at. */
  arrivedAt: string | null;
}

/** The ids of the circles whose edge is at most `marginM` away. A negative margin asks for that far inside. */
function circlesWithin(circles: readonly Circle[], point: Point, marginM: number): string[] {
  return circles
    .filter((circle) => metresBetween(point, circle) <= circle.radiusM + marginM)
    .map(({ id }) => id);
}

/** The circles that the phone may be in. The system's Exits, which follow a registering, strike the wrong ones. */
export function circlesAround(circles: readonly Circle[], position: Position): string[] {
  return circlesWithin(circles, position, position.errorM);
}

/** The last word on each circle, where it differs from what is known. */
export function newsAmong(crossings: readonly Crossing[], inside: readonly string[]): Crossing[] {
  const latest = new Map(crossings.map((crossing) => [crossing.id, crossing]));
  return [...latest.values()].filter(({ id, entered }) => entered !== inside.includes(id));
}

/** Weighs the system's word, which may be hours old, against a new fix. With no fix, it is believed. */
export function presenceAfter(
  before: readonly string[],
  crossings: readonly Crossing[],
  position: Position | null,
  beaches: readonly Beach[],
): Presence {
  const news = newsAmong(crossings, before);
  const entered = news.filter((crossing) => crossing.entered).map(({ id }) => id);
  const stayed = before.filter((id) => !news.some((crossing) => crossing.id === id));
  const beachesBefore = before.map(beachIdOf);
  const isNew = (beachId: string): boolean => !beachesBefore.includes(beachId);
  if (!position) return { inside: stayed, arrivedAt: entered.map(beachIdOf).find(isNew) ?? null };

  const leewayM = position.errorM + ARRIVAL_RULES.earlyEnterM;
  const inReach = nearestBeaches(position, beaches)
    .filter(({ beach, km }) => km * 1000 <= beach.radiusM + leewayM)
    .map(({ beach }) => beach);
  // Only the table's circles are kept: no Exit would ever come for one that an earlier version registered.
  const circles = inReach.flatMap(circlesOf);
  const certain = circlesWithin(circles, position, -position.errorM);
  const inside = circlesWithin(circles, position, leewayM).filter((id) =>
    [...stayed, ...entered, ...certain].includes(id),
  );
  const claimed = [...inside, ...entered].map(beachIdOf);
  const beachesNow = inReach.map(({ id }) => id).filter((id) => claimed.includes(id));
  return { inside, arrivedAt: beachesNow.some(isNew) ? beachesNow[0]! : null };
}
