import { newReport } from '../support/api-client.ts';
import {
  BEACH,
  device,
  happen,
  launch,
  leaveAndReturn,
  level,
  MILLOR,
  ONSHORE,
  press,
  serve,
  today,
  wait,
} from './support/app';

const feed = async () => (await device.server.call('GET', '/reports/active')).body;
const raiseRedFlag = (beachId) =>
  device.server.call('POST', '/reports', newReport({ beachId, type: 'FLAG_RED' }));

test('a queued report is sent as soon as the connection returns', async () => {
  device.position = MILLOR;
  const screen = await launch(BEACH);
  await device.server.setSwitches({ offline: true });
  await press('Report', 'Flag red', 'Send');
  expect(screen.getByTestId('receipt')).toHaveTextContent(/Saved, not sent yet/);
  await device.server.setSwitches({ offline: false });
  await happen(() => device.connectionListeners.forEach((listener) => listener({ isConnected: true })));
  expect(screen.getByText('Thanks')).toBeOnTheScreen();
  expect(await feed()).toMatchObject([{ type: 'FLAG_RED' }]);
});

test('an undo with no signal says so, and goes through by itself', async () => {
  device.position = MILLOR;
  const screen = await launch(BEACH);
  await press('Report', 'Flag red', 'Send');
  await device.server.setSwitches({ offline: true });
  await press('Undo');
  expect(screen.getByTestId('receipt')).toHaveTextContent(/Not withdrawn yet/);
  expect(level()).toHaveTextContent('Elevated');
  await device.server.setSwitches({ offline: false });
  await wait(31);
  expect(screen.getByTestId('receipt')).toHaveTextContent(/Report withdrawn/);
  expect(level()).toHaveTextContent('Watch');
  expect(await feed()).toEqual([]);
});

test('pulling down fetches the new forecast', async () => {
  const screen = await launch(BEACH);
  await device.server.refresh({ weather: { ...ONSHORE, windKmh: 30, waveM: 1.5 } });
  expect(level()).toHaveTextContent('Watch');
  const [page] = screen.container.queryAll(({ props }) => Boolean(props.refreshControl));
  await happen(page.props.refreshControl.props.onRefresh);
  expect(level()).toHaveTextContent('Elevated');
});

test('the days roll at the island’s midnight while Beach Detail is open', async () => {
  await serve({ now: '2026-08-10T21:58Z' });
  const screen = await launch(BEACH, '2026-08-10T21:59:30Z');
  expect(today()).toHaveTextContent(/today, Mon 10 Aug/);
  await wait(31);
  expect(today()).toHaveTextContent(/today, Tue 11 Aug/);
  expect(screen.getAllByTestId('day').at(2)).toHaveTextContent(/Fri 14 Aug.*Watch/);
});

test('a reading that aged in the background is gone on return', async () => {
  await launch(BEACH);
  await device.server.setSwitches({ offline: true });
  jest.setSystemTime(new Date('2026-08-11T07:41Z'));
  await leaveAndReturn();
  expect(level()).toHaveTextContent('No reading');
});

test('a tick or an unchanged feed leaves the pins and rows alone, and a new warning does not', async () => {
  const screen = await launch('/');
  const circles = jest.spyOn(require('@/providers/ui/level/shapes').LEVEL_SHAPES, 'LOW');
  const pinsDrawn = () => circles.mock.calls.filter(([, , radius]) => radius === 4).length;
  await wait(16);
  await press('Refresh');
  expect(pinsDrawn()).toBe(0);

  await raiseRedFlag(MILLOR.id);
  await press('Refresh');
  expect(screen.getByTestId('pins-ELEVATED')).toBeOnTheScreen();
  expect(pinsDrawn()).toBeGreaterThan(0);

  await press('Show as a list');
  await wait(1);
  circles.mockClear();
  await wait(16);
  expect(circles).not.toHaveBeenCalled();
  await raiseRedFlag('albercutx');
  await press('Refresh');
  expect(screen.getByLabelText(/^Albercutx,.*Today: Elevated/)).toBeOnTheScreen();
});

test('NetInfo’s own probe is switched off', async () => {
  await launch('/');
  const [[settings]] = require('@react-native-community/netinfo').configure.mock.calls;
  expect(settings.reachabilityShouldRun()).toBe(false);
});
