import type { IsoDate } from '../../config/model.ts';
import { RATING_RULES } from '../../config/rules.ts';

export function withUsefulDay(days: readonly IsoDate[], today: IsoDate): IsoDate[] {
  return [...new Set([...days, today])].slice(-RATING_RULES.usefulDaysKept);
}

export function isRatingDue({
  usefulDays,
  ratingAsked,
}: {
  usefulDays: readonly IsoDate[];
  ratingAsked: boolean;
}): boolean {
  return !ratingAsked && usefulDays.length >= RATING_RULES.usefulDaysToAsk;
}
