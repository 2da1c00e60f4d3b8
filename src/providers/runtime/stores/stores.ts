import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { OUTBOX_FORMAT } from './outbox-format';
import { type ReportCache, REPORTS_FORMAT } from './reports-format';
import { type StoredFormat, type StoredKey, storedKey } from './stored-key';
import { type ForecastReply, ForecastReplySchema, IsoDateSchema } from '@/api/contract';
import type { Storage } from '@/api/device/storage';
import { DAY_MS } from '@/config/durations';
import { LANGUAGES } from '@/config/model';
import { ARRIVAL_BLOCKS } from '@/config/whereabouts';
import type { OwnReport } from '@/utils/reports/own-report-states';

const offByDefault = v.fallback(v.boolean(), false);

const PrefsSchema = v.object({
  language: v.fallback(v.picklist([...LANGUAGES, 'system']), 'system'),
  onboarded: offByDefault,
  notifyOnArrival: offByDefault,
  arrivalBlock: v.fallback(v.nullable(v.picklist(ARRIVAL_BLOCKS)), null),
  lastNotifiedDate: v.fallback(v.nullable(IsoDateSchema), null),
  usefulDays: v.fallback(v.array(IsoDateSchema), []),
  ratingAsked: offByDefault,
  savedBeachIds: v.fallback(v.array(v.string()), []),
  placeName: v.fallback(v.nullable(v.string()), null),
});
export type Prefs = v.InferOutput<typeof PrefsSchema>;

/** One field, because weather that had lost its `sample` mark or its sightings would mislead. */
const ForecastSchema = v.object({ held: v.fallback(v.nullable(ForecastReplySchema), null) });

const CENTURY_MS = 36_525 * DAY_MS;
const ClockSchema = v.object({
  correctionMs: v.fallback(v.pipe(v.number(), v.minValue(-CENTURY_MS), v.maxValue(CENTURY_MS)), 0),
});

export interface Stores {
  prefs: StoredKey<Prefs>;
  forecast: StoredKey<{ held: ForecastReply | null }>;
  reports: StoredKey<ReportCache>;
  outbox: StoredKey<{ own: OwnReport[] }>;
  clock: StoredKey<{ correctionMs: number }>;
  status: StoreApi<{ loaded: boolean; saveFailed: boolean }>;
  load(): Promise<void>;
}

export function createStores(storage: Storage): Stores {
  const status = createStore(() => ({ loaded: false, saveFailed: false }));
  const unsavedKeys = new Set<string>();

  function open<State extends object>(key: string, format: StoredFormat<State>): StoredKey<State> {
    return storedKey(storage, key, format, (worked) => {
      if (worked) unsavedKeys.delete(key);
      else unsavedKeys.add(key);
      status.setState({ saveFailed: unsavedKeys.size > 0 });
    });
  }

  const keys = {
    prefs: open('prefs', { schema: PrefsSchema }),
    forecast: open('forecast', { schema: ForecastSchema }),
    reports: open('reports', REPORTS_FORMAT),
    outbox: open('outbox', OUTBOX_FORMAT),
    clock: open('clock', { schema: ClockSchema }),
  };

  async function load(): Promise<void> {
    await Promise.all(Object.values(keys).map((key) => key.load()));
    status.setState({ loaded: true });
  }

  return { ...keys, status, load };
}
