import { Platform } from 'react-native';

import { BEACH, device, launch, MILLOR, press, wait } from './support/app';
import { storageWith } from './support/device.js';

const openedUrls = () => require('react-native').Linking.openURL.mock.calls.flat();

test('directions pass the beach alone to the system’s maps app', async () => {
  device.position = { lat: 39.123, lon: 2.987 };
  await launch(BEACH);
  await press('Directions');
  const point = `${MILLOR.lat},${MILLOR.lon}`;
  expect(openedUrls()).toEqual([
    Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${point}` : `geo:${point}?q=${point}`,
  ]);
});

test('first aid dials 112, before onboarding too', async () => {
  device.storage = {};
  await launch('/first-aid');
  await press('Call 112');
  expect(openedUrls()).toEqual(['tel:112']);
});

test('the rating prompt waits until the report sheet is closed', async () => {
  device.storage = storageWith({ usefulDays: ['2026-08-01', '2026-08-02', '2026-08-03'] });
  await launch(BEACH);
  await press('Report');
  await wait(10);
  expect(device.onReview).not.toHaveBeenCalled();
  await press('Close');
  await wait(6);
  expect(device.onReview).toHaveBeenCalledTimes(1);
});
