import { BEACHES } from '../../config/beaches.ts';
import type { Beach, Point } from '../../config/model.ts';
import { NEARBY_COUNT } from '../../config/rules.ts';
import { kmToBeach } from '../shore.ts';

export interface BeachAtDistance {
  beach: Beach;
  km: number;
}

export function nearestBeaches(from: Point, beaches: readonly Beach[] = BEACHES): BeachAtDistance[] {
  return beaches
    .map((beach) => ({ beach, km: kmToBeach(beach, from) }))
    .sort((first, second) => first.km - second.km)
    .slice(0, NEARBY_COUNT);
}
