import type { Reason } from '../../config/model.ts';
import { totalPoints } from './score.ts';

/**
 * Each reason's points as a whole number, by largest remainder, so that the screen adds up.
 * They sum to the score, or to the total before the cap where that is higher.
 */
export function wholeShares(reasons: readonly Reason[]): number[] {
  const floors = reasons.map((reason) => Math.floor(reason.points));
  const spare = totalPoints(reasons) - floors.reduce((sum, floor) => sum + floor, 0);
  const roundedUp = [...reasons]
    .sort((first, second) => (second.points % 1) - (first.points % 1))
    .slice(0, spare);
  return reasons.map((reason) => Math.floor(reason.points) + (roundedUp.includes(reason) ? 1 : 0));
}
