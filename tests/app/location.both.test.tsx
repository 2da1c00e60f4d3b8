import { BEACH, device, fire, happen, launch, leaveAndReturn, MILLOR, press, wait } from './support/app';

const toggle = (screen) => screen.getByLabelText('Notify me when I reach a beach');
// Android's native switch calls its value `on`.
const isOn = ({ props }) => props.value ?? props.on;
const tapOn = (beachId) => ({ notification: { request: { content: { data: { beachId } } } } });

test('the arrival switch says why it is off or paused', async () => {
  Object.assign(device, { position: MILLOR, approximate: true });
  const screen = await launch('/settings');
  expect(isOn(toggle(screen))).toBe(false);
  await fire(toggle(screen), 'valueChange', true);
  expect(isOn(toggle(screen))).toBe(false);
  expect(
    screen.getByText('Turned off, because only your approximate location is allowed.'),
  ).toBeOnTheScreen();

  device.approximate = false;
  await fire(toggle(screen), 'valueChange', true);
  expect(screen.queryByText(/^Turned off/)).toBeNull();
  device.locationOn = false;
  await leaveAndReturn();
  expect(isOn(toggle(screen))).toBe(true);
  expect(screen.getByText(/^Paused, because/)).toBeOnTheScreen();

  Object.assign(device, { locationOn: true, refused: new Set(['backgroundLocation']) });
  await leaveAndReturn();
  expect(isOn(toggle(screen))).toBe(false);
  expect(screen.getByText('Turned off, because location is not allowed all the time.')).toBeOnTheScreen();
});

test('tapping the notification opens its beach, also when that starts the app', async () => {
  device.launchingTap = tapOn('cala-millor');
  const screen = await launch('/');
  expect(screen.getByRole('heading', { name: 'Cala Millor' })).toBeOnTheScreen();
  await happen(() => device.tapListeners.forEach((listener) => listener(tapOn('es-trenc'))));
  expect(screen.getByRole('heading', { name: 'Es Trenc' })).toBeOnTheScreen();
});

test('a report opens no dialog with location off, and then takes a new fix whatever its timestamp', async () => {
  Object.assign(device, { position: MILLOR, locationOn: false });
  const screen = await launch(BEACH);
  await press('Report', 'Jellyfish seen');
  await wait(5);
  expect(device.dialogs).toEqual([]);
  expect(screen.getByLabelText('Send')).toBeDisabled();

  for (const behindMs of [3 * 60_000, Date.parse('2001-01-01T00:00Z'), -3_600_000]) {
    Object.assign(device, { locationOn: true, fixOverrides: { timestamp: Date.now() - behindMs } });
    await leaveAndReturn();
    expect(screen.getByLabelText('Send')).toBeEnabled();
  }
  await press('Send');
  expect(screen.getByTestId('report')).toHaveTextContent(/Jellyfish seen/);
});
