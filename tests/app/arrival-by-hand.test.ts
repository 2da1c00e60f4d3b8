import { resetDevice } from './support/device.js';
import '@/providers/arrival/task';
import { arrivalNotifier } from '@/api/device/arrival/notifier';
import { switchArrivalOff } from '@/providers/arrival/watch';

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
    storage: { prefs: '{"version":1,"state":{"notifyOnArrival":true}}' },
    server: { call: async () => ({ status: 503 }) },
  });
  for (const now of ['2026-08-10T08:00Z', '2026-08-10T15:00Z', '2026-08-11T08:00Z', '2026-08-12T08:00Z']) {
    jest.useFakeTimers({ now: new Date(now) });
    if (now.includes('08-12')) await switchArrivalOff();
    await arrivalNotifier.enter('es-trenc');
  }
  expect(device.notifications.map(({ title }) => title)).toEqual(
    Array(2).fill('Es Trenc, jellyfish likelihood: No reading'),
  );
  expect(arrivalNotifier.clear).toHaveBeenCalled();
});
