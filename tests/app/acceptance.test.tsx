import { BEACHES } from '../../src/config/beaches.ts';
import { northOf } from '../support/builders.ts';
import {
  BEACH,
  device,
  fire,
  launch,
  level,
  MILLOR,
  ONSHORE,
  press,
  serve,
  today,
  wait,
} from './support/app';
import { savedState, storageWith } from './support/device.js';

const shownName = ({ name, localNames }) => localNames.en ?? name;

test('check 1: search works offline on a fresh install, over all 231 beaches', async () => {
  device.storage = {};
  await serve({ switches: { offline: true } });
  const screen = await launch('/');
  await press('Next', 'Next', 'Next', 'Not now');
  await fire(screen.getByPlaceholderText('Search beaches'), 'changeText', 'a');
  expect(screen.getAllByTestId('beach-row').length).toBeGreaterThan(5);
  const [list] = screen.container.queryAll(({ props }) => Array.isArray(props.data));
  const firstRows = screen.getAllByTestId('beach-row').slice(0, 8);
  const found = [
    ...firstRows.map(({ props }) => props.accessibilityLabel.split(', ')[0]),
    ...list.props.data.map(({ beach }) => shownName(beach)),
  ];
  expect(BEACHES).toHaveLength(231);
  expect(BEACHES.filter((beach) => /a/i.test(beach.name) && !found.includes(shownName(beach)))).toEqual([]);
  expect(screen.getAllByTestId('beach-row')[0]).toHaveTextContent(/No reading/);
});

test('check 2 and check 5: onshore wind is explained, above three day cards', async () => {
  const screen = await launch(BEACH);
  expect(level()).toHaveTextContent('Watch');
  expect(screen.getByTestId('why')).toHaveTextContent(/14 km\/h from the east.*August is peak/);
  expect(screen.getAllByTestId('day')).toHaveLength(3);
  for (const day of screen.getAllByTestId('day')) expect(day).not.toHaveTextContent(/\d:\d\d/);
});

test('check 3: offshore wind gives no wind reason', async () => {
  await serve({ weather: { ...ONSHORE, windFromDeg: 270 } });
  const screen = await launch(BEACH);
  expect(level()).toHaveTextContent('Low');
  expect(screen.getByTestId('why')).not.toHaveTextContent(/Wind/);
});

test('check 4: no forecast reads grey', async () => {
  await serve({ switches: { providersFailing: true } });
  await launch(BEACH);
  expect(level()).toHaveTextContent('No reading');
  expect(today()).toHaveStyle({ backgroundColor: '#D0D0D0' });
});

test('check 6: Nearby runs by distance, each row with a reason', async () => {
  device.position = MILLOR;
  const rows = (await launch('/nearby')).getAllByTestId('beach-row');
  const distances = rows.map((row) => Number(/([\d.]+) km ·/.exec(row.props.accessibilityLabel)[1]));
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
  for (const row of rows) expect(row).toHaveTextContent(/Wind up to|peak jellyfish/);
});

test('check 7: Nearby without permission explains, and offers settings', async () => {
  const screen = await launch('/nearby');
  expect(screen.getByText('See the beaches near you')).toBeOnTheScreen();
  expect(screen.getByLabelText('Open settings')).toBeOnTheScreen();
});

test('check 8: a report in two taps reaches another phone', async () => {
  device.position = MILLOR;
  await launch(BEACH);
  await press('Report', 'Jellyfish seen', 'Send');
  device.storage = storageWith();
  expect((await launch(BEACH)).getByTestId('report')).toHaveTextContent(/Jellyfish seen/);
  expect(level()).toHaveTextContent('Elevated');
});

test('check 9: sending is blocked 2 km away', async () => {
  device.position = northOf(MILLOR, 2);
  const screen = await launch(BEACH);
  await press('Report', 'Jellyfish seen');
  expect(screen.getByText('Reports can only be sent from the beach.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('check 10: arrivals notify once a day, in the chosen language, with nothing rendered', async () => {
  device.storage = storageWith({ notifyOnArrival: true, language: 'de' });
  jest.resetModules();
  require('../../src/providers/runtime/app-runtime');
  const cross = (eventType, identifier = MILLOR.id) =>
    device.task({ data: { eventType, region: { identifier } } });
  await Promise.all(BEACHES.slice(0, 20).map(({ id }) => cross(2, id)));
  expect(device.notifications).toEqual([]);
  await Promise.all([cross(1), cross(1, 'es-trenc')]);
  jest.setSystemTime(new Date('2026-08-10T22:05Z'));
  await cross(1);
  expect(device.notifications.map(({ title }) => title)).toEqual(
    Array(2).fill('Cala Millor, Quallenrisiko: Aufpassen'),
  );
});

test('check 11: first aid opens offline, even with broken storage', async () => {
  await serve({ switches: { offline: true } });
  device.storage.forecast = '{broken';
  const screen = await launch('/guide');
  await press('Stung? First aid');
  expect(screen.getAllByTestId('first-aid-step')).toHaveLength(5);
});

test('check 12: the rating prompt comes on the fourth day and never again, even if it throws', async () => {
  let savedFirst;
  device.onReview.mockImplementation(() => {
    savedFirst = savedState('prefs').ratingAsked;
    throw new Error('No store.');
  });
  const asked = [];
  for (const day of [10, 11, 12, 13, 14]) {
    await launch(BEACH, `2026-08-${day}T08:00Z`);
    await wait(6);
    asked.push(device.onReview.mock.calls.length);
  }
  expect(asked).toEqual([0, 0, 0, 1, 1]);
  expect(savedFirst).toBe(true);
});
