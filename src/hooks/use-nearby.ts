import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { useChosenPlace } from './use-chosen-place';
import { useWhereabouts } from './use-whereabouts';
import type { Beach } from '@/config/model';
import { PLACES } from '@/config/places';
import { REPORT_RULES } from '@/config/rules';
import type { Whereabouts } from '@/config/whereabouts';
import { type Origin, originOf, type Stay, stayAfter } from '@/utils/nearby/origin';
import { checkRange } from '@/utils/reports/range';
import { ageMs } from '@/utils/time/age';

interface Nearby extends Pick<ReturnType<typeof useWhereabouts>, 'locate'> {
  origin: Origin;
  /** Changes when the user has moved, or has chosen another place. */
  spot: string | undefined;
  /** The beach that the user is at, by the rule for reports. */
  at: Beach | undefined;
}

function useStay(whereabouts: Whereabouts | undefined): Stay | undefined {
  const [known, setKnown] = useState(() => ({ whereabouts, stay: stayAfter(undefined, whereabouts) }));
  if (known.whereabouts === whereabouts) return known.stay;
  const stay = stayAfter(known.stay, whereabouts);
  setKnown({ whereabouts, stay });
  return stay;
}

export function useNearby(now: Date): Nearby {
  const focused = useIsFocused();
  const { whereabouts, locate } = useWhereabouts(focused);
  const stay = useStay(whereabouts);
  const { name } = useChosenPlace();
  const place = PLACES.find((candidate) => candidate.name === name);
  const origin = useMemo(() => originOf(whereabouts, stay, place), [whereabouts, stay, place]);

  const nearest = origin.kind === 'phone' ? origin.rows[0]!.beach : undefined;
  const at = nearest && checkRange(nearest, whereabouts!, now).kind === 'atBeach' ? nearest : undefined;

  useEffect(() => {
    if (focused) void locate('quiet');
  }, [focused, locate]);

  // Looks again before the fix is too old, so that "You are at" does not vanish while it is being read.
  const ageing = focused && !!at && ageMs(stay!.latest.takenAt, now) > REPORT_RULES.fixMaxAgeMs / 2;
  useEffect(() => {
    if (ageing) void locate('quiet');
  }, [ageing, locate]);

  return { origin, spot: origin.kind === 'place' ? origin.place.name : stay?.first.takenAt, at, locate };
}
