import type { Beach } from '../../config/model.ts';
import { REPORT_RULES } from '../../config/rules.ts';
import type { Whereabouts } from '../../config/whereabouts.ts';
import { nearestBeaches } from '../geo/nearest-beaches.ts';
import { kmToBeach } from '../shore.ts';
import { ageMs, isAhead } from '../time/age.ts';

const isInRange = (km: number): boolean => km * 1000 <= REPORT_RULES.rangeM;

export type RangeCheck =
  | { kind: 'atBeach' }
  | { kind: 'tooFar'; km: number; inRangeOf: Beach | undefined }
  | { kind: 'vagueFix' }
  | Exclude<Whereabouts, { kind: 'fix' }>;

export function checkRange(beach: Beach, whereabouts: Whereabouts, now: Date): RangeCheck {
  if (whereabouts.kind !== 'fix') return whereabouts;
  const { fix } = whereabouts;
  if (isAhead(fix.takenAt, now) || ageMs(fix.takenAt, now) >= REPORT_RULES.fixMaxAgeMs)
    return { kind: 'noFix' };
  if (fix.errorM > REPORT_RULES.fixMaxErrorM) return { kind: 'vagueFix' };
  const km = kmToBeach(beach, fix);
  if (isInRange(km)) return { kind: 'atBeach' };
  const nearest = nearestBeaches(fix)[0]!;
  return { kind: 'tooFar', km, inRangeOf: isInRange(nearest.km) ? nearest.beach : undefined };
}
