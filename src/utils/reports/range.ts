import type { Point } from '../../config/model.ts';
import type { Whereabouts } from '../../config/whereabouts.ts';
import { REPORT_RULES } from '../../config/rules.ts';
import { ageMs } from '../time/age.ts';
import { haversineKm } from '../geo/distance.ts';

export type RangeCheck =
  | { kind: 'atBeach' }
  | { kind: 'tooFar'; km: number }
  | { kind: 'vagueFix' }
  | Exclude<Whereabouts, { kind: 'fix' }>;

export function checkRange(beach: Point, whereabouts: Whereabouts, now: Date): RangeCheck {
  if (whereabouts.kind !== 'fix') return whereabouts;
  const { fix } = whereabouts;
  if (ageMs(fix.takenAt, now) >= REPORT_RULES.fixMaxAgeMs) return { kind: 'noFix' };
  if (fix.errorM > REPORT_RULES.fixMaxErrorM) return { kind: 'vagueFix' };
  const km = haversineKm(fix, beach);
  return km * 1000 <= REPORT_RULES.rangeM ? { kind: 'atBeach' } : { kind: 'tooFar', km };
}
