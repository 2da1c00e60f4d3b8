import { type Arrival, createArrival } from './arrival/arrival';
import type { Basics } from './basics';
import { createClock } from './clock';
import { createReadings, type ReadingsSource } from './readings';
import { createStores } from './stores/stores';
import { createAttempts } from './sync/attempts';
import { keepInSync } from './sync/keep-in-sync';
import { createOutbox, type Outbox } from './sync/outbox';
import { createRefresh, type Refresh } from './sync/refresh';
import type { Client } from '@/api/client';
import type { Device } from '@/api/device/device';
import type { Storage } from '@/api/device/storage';

interface Surroundings {
  client: Client;
  storage: Storage;
  device: Device;
  /** The phone's own time, which may be wrong. */
  clock: () => Date;
}

export interface Runtime extends Omit<Basics, 'client'> {
  readings: ReadingsSource;
  refresh: Refresh;
  outbox: Outbox;
  arrival: Arrival;
  /** Starts the timers and refreshes, once the stores are loaded. Returns the way to stop. */
  keepInSync(): () => void;
}

/** The whole app but for its screens. It does nothing until it is asked to. */
export function createRuntime({ client, storage, device, clock: phoneNow }: Surroundings): Runtime {
  const stores = createStores(storage);
  const attempts = createAttempts(phoneNow);
  const clock = createClock(phoneNow, { client, stores, attempts });
  const basics = { client, device, stores, clock, attempts };

  const readings = createReadings(basics);
  const refresh = createRefresh(basics, readings);
  const parts = {
    readings,
    refresh,
    outbox: createOutbox(basics, refresh),
    arrival: createArrival(basics, { readings, refresh }),
  };
  return { ...basics, ...parts, keepInSync: () => keepInSync(basics, parts) };
}
