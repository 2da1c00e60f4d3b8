import type { Clock } from './clock';
import type { Stores } from './stores/stores';
import type { Attempts } from './sync/attempts';
import type { Client } from '@/api/client';
import type { Device } from '@/api/device/device';

/** What every part of the runtime is built from. */
export interface Basics {
  client: Client;
  device: Device;
  stores: Stores;
  clock: Clock;
  attempts: Attempts;
}
