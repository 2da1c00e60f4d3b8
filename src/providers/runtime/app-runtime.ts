import { createRuntime } from './create-runtime';
import { createClient } from '@/api/client';
import { device } from '@/api/device/device';
import { SERVER_URL } from '@/api/device/server-url';
import { deviceStorage } from '@/api/device/storage';

/** The one runtime that the screens and the background task share. */
export const appRuntime = createRuntime({
  client: createClient({ baseURL: SERVER_URL }),
  storage: deviceStorage,
  device,
  // eslint-disable-next-line no-restricted-syntax -- the app's only reading of the system time
  clock: () => new Date(),
});

device.arrivalNotifier.onEnter(appRuntime.arrival.announce);
