import { BEACH_BY_ID } from '../../src/config/beaches.ts';
import { device, fire, happen, launch, leaveAndReturn, MILLOR } from './support/app';

const REASONS = [
  ['notifications', 'Turned off, because notifications are not allowed.'],
  ['location', 'Turned off, because location is not allowed.'],
  ['backgroundLocation', 'Turned off, because location is not allowed all the time.'],
];
const toggle = (screen) => screen.getByLabelText('Notify me when I reach a beach');
// Android's native switch calls its value `on`.
const isOn = ({ props }) => props.value ?? props.on;
const watched = () => device.geofences.map(({ identifier }) => identifier);
const tapOn = (beachId) => ({ notification: { request: { content: { data: { beachId } } } } });

async function switchOn() {
  device.position = MILLOR;
  const screen = await launch('/settings');
  expect(isOn(toggle(screen))).toBe(false);
  await fire(toggle(screen), 'valueChange', true);
  return screen;
}

test.each(REASONS)('refusing %s leaves the toggle off and says why', async (permission, reason) => {
  device.refused.add(permission);
  const screen = await switchOn();
  expect(isOn(toggle(screen))).toBe(false);
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(watched()).toEqual([]);
});

test.each(REASONS)(
  'revoking %s turns it off, says why and clears the geofences',
  async (permission, reason) => {
    const screen = await switchOn();
    expect(watched()).toHaveLength(20);
    device.refused.add(permission);
    await leaveAndReturn();
    expect(isOn(toggle(screen))).toBe(false);
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(watched()).toEqual([]);
  },
);

test('the geofences follow the user across the island', async () => {
  await switchOn();
  expect(watched()).toContain(MILLOR.id);
  device.position = BEACH_BY_ID.get('es-trenc');
  await leaveAndReturn();
  expect(watched()).toContain('es-trenc');
  expect(watched()).not.toContain(MILLOR.id);
});

test('tapping the notification opens its beach, also when that starts the app', async () => {
  device.launchingTap = tapOn('cala-millor');
  const screen = await launch('/');
  expect(screen.getByRole('heading', { name: 'Cala Millor' })).toBeOnTheScreen();
  await happen(() => device.tapListeners.forEach((listener) => listener(tapOn('es-trenc'))));
  expect(screen.getByRole('heading', { name: 'Es Trenc' })).toBeOnTheScreen();
});
