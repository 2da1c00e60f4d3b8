import * as v from 'valibot';

import { persistedStore } from './persisted-store';
import { IsoDateSchema } from '@/api/contract';
import { LANGUAGES } from '@/config/model';
import { ARRIVAL_BLOCKS } from '@/config/whereabouts';

const offByDefault = v.fallback(v.boolean(), false);

export const prefs = persistedStore(
  'prefs',
  1,
  v.object({
    language: v.fallback(v.picklist([...LANGUAGES, 'system']), 'system'),
    onboarded: offByDefault,
    notifyOnArrival: offByDefault,
    arrivalBlock: v.fallback(v.nullable(v.picklist(ARRIVAL_BLOCKS)), null),
    lastNotifiedDate: v.fallback(v.nullable(IsoDateSchema), null),
    usefulDays: v.fallback(v.array(IsoDateSchema), []),
    ratingAsked: offByDefault,
    savedBeachIds: v.fallback(v.array(v.string()), []),
    placeName: v.fallback(v.nullable(v.string()), null),
  }),
);
