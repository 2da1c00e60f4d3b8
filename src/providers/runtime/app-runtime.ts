import { Platform } from 'react-native';

import { createRuntime } from './create-runtime';
import { createClient } from '@/api/client';
import { device } from '@/api/device/device';
import { deviceStorage } from '@/api/device/storage';
import { API_URL } from '@/config/environment';

/** The one runtime that the screens and the background task share. */
export const appRuntime = createRuntime({
  client: createClient({ baseURL: Platform.OS === 'web' ? '/' : API_URL }),
  storage: deviceStorage,
  device,
  // eslint-disable-next-line no-restricted-syntax -- the app's only reading of the system time
  clock: () => new Date(),
});

device.arrivalNotifier.onEnter(appRuntime.arrival.announce);
