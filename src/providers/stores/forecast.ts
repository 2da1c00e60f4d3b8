import * as v from 'valibot';

import { persistedStore } from './persisted-store';
import { ForecastReplySchema } from '@/api/contract';

/** One field, because weather that had lost its `sample` mark or its sightings would mislead. */
export const forecastCache = persistedStore(
  'forecast',
  1,
  v.object({
    held: v.fallback(v.nullable(ForecastReplySchema), null),
  }),
);
