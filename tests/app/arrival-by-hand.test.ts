import { resetDevice, storageWith } from './support/device.js';
import { arrivalNotifier } from '@/api/device/arrival/notifier';
import { appRuntime } from '@/providers/runtime/app-runtime';

jest.mock('@/api/device/arrival/notifier', () => ({
  arrivalNotifier: {
    register: jest.fn(async () => undefined),
    clear: jest.fn(async () => undefined),
    onEnter(listener) {
      this.enter = listener;
    },
  },
}));

test('check 10: with the server down, arrivals give no reading once a day, until switched off', async () => {
  const device = resetDevice({
    storage: storageWith({ notifyOnArrival: true }),
    server: { call: async () => ({ status: 503 }) },
    // Far from the beach: an Enter fired by hand counts wherever the phone is.
    position: { lat: 39.6, lon: 3 },
  });
  for (const now of ['2026-08-10T08:00Z', '2026-08-10T15:00Z', '2026-08-11T08:00Z', '2026-08-12T08:00Z']) {
    jest.useFakeTimers({ now: new Date(now) });
    if (now.includes('08-12')) await appRuntime.arrival.switchOff();
    await arrivalNotifier.enter('es-trenc');
  }
  expect(device.notifications.map(({ title }) => title)).toEqual(
    Array(2).fill('Es Trenc, jellyfish likelihood: No reading'),
  );
  expect(arrivalNotifier.clear).toHaveBeenCalled();
});
