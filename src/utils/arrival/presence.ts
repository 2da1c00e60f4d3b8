import { ARRIVAL_RULES, type Circle, type Crossing } from '../../config/arrival.ts';
import type { Beach } from '../../config/model.ts';
import type { Position } from '../../config/whereabouts.ts';
import { nearestBeaches } from '../geo/nearest-beaches.ts';
import { kmToBeach } from '../shore.ts';
import { beachIdOf, circlesOf, metresBetween } from './circles.ts';

export interface Presence {
  /** The ids of the circles that a fix has put the phone in, and that it has not left since. */
  inside: string[];
  /** The id of the beach that it has just arrived at. */
  arrivedAt: string | null;
}

/** The circles that the phone may be in. The system's Exits, which follow a registering, strike the wrong ones. */
export function circlesAround(circles: readonly Circle[], position: Position): string[] {
  return circles
    .filter((circle) => metresBetween(position, circle) - position.errorM <= circle.radiusM)
    .map(({ id }) => id);
}

function circlesSurelyAround(circles: readonly Circle[], position: Position): string[] {
  return circles
    .filter((circle) => metresBetween(position, circle) + position.errorM < circle.radiusM)
    .map(({ id }) => id);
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

  const inReach = beaches.filter(
    (beach) =>
      kmToBeach(beach, position) * 1000 <= beach.radiusM + position.errorM + ARRIVAL_RULES.earlyEnterM,
  );
  const credible = [...stayed, ...entered].filter((id) =>
    inReach.some((beach) => beach.id === beachIdOf(id)),
  );
  const inside = [...new Set([...credible, ...circlesSurelyAround(inReach.flatMap(circlesOf), position)])];
  const beachesNow = inside.map(beachIdOf);
  const [nearest] = nearestBeaches(
    position,
    inReach.filter(({ id }) => beachesNow.includes(id)),
  );
  return { inside, arrivedAt: nearest && beachesNow.some(isNew) ? nearest.beach.id : null };
}
