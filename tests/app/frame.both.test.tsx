import { Platform, StyleSheet } from 'react-native';

import { BEACH, device, fire, happen, launch, MILLOR, press } from './support/app';
import { savedState } from './support/device.js';

const native = () => require('react-native');
const emit = (...event) => happen(() => native().DeviceEventEmitter.emit(...event));
const at = (pageX, pageY, timestamp) => ({ nativeEvent: { pageX, pageY, timestamp } });
const withProp = (screen, name, value) =>
  screen.container.queryAll(({ props }) => (value === undefined ? name in props : props[name] === value));

test('the report sheet turns with the phone, and its thanks are spoken', async () => {
  device.position = MILLOR;
  const screen = await launch(BEACH);
  await press('Report');
  expect(withProp(screen, 'supportedOrientations')[0].props.supportedOrientations).toContain('landscape');
  await press('Jellyfish seen', 'Send');

  const spoken = native().AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls;
  expect(spoken.filter(([text]) => text.startsWith('Thanks'))).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  expect(screen.getByTestId('receipt')).toHaveProp('aria-live', 'polite');
});

test('search results end above the keyboard', async () => {
  const screen = await launch('/');
  const frame = () => withProp(screen, 'role', 'main')[0];
  const layout = { x: 0, y: 0, width: 390, height: 780 };
  await fire(frame(), 'layout', { persist() {}, nativeEvent: { layout } });
  await emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
    endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 },
  });
  expect(StyleSheet.flatten(frame().props.style).paddingBottom).toBe(280);
});

test('a double tap neither flips a switch nor dials 112, and a tap elsewhere does', async () => {
  device.position = MILLOR;
  const screen = await launch('/guide');
  const toggle = () => screen.getByLabelText('Notify me when I reach a beach');
  async function flip(touch) {
    await fire(toggle(), 'touchStart', touch);
    await fire(toggle(), 'valueChange', true);
  }
  await fire(screen.getByLabelText('Settings'), 'press', at(300, 600, 1000));
  await flip(at(310, 610, 1200));
  expect(savedState('prefs').notifyOnArrival).toBeFalsy();
  await flip(at(300, 570, 1300));
  expect(savedState('prefs').notifyOnArrival).toBe(true);

  await fire(screen.getByLabelText('Stung? First aid'), 'press', at(340, 80, 5000));
  await fire(screen.getByLabelText('Call 112'), 'press', at(340, 104, 5700));
  expect(native().Linking.openURL).not.toHaveBeenCalled();
  await fire(screen.getByLabelText('Call 112'), 'press', at(340, 105, 5700));
  expect(native().Linking.openURL.mock.calls).toEqual([['tel:112']]);
});

if (Platform.OS === 'android') {
  test('Back closes first aid, steps back through onboarding, and only then leaves the app', async () => {
    device.storage = {};
    const screen = await launch('/');
    const exit = jest.spyOn(native().BackHandler, 'exitApp').mockImplementation();
    await press('Next', 'Stung? First aid');
    for (const step of ['Step 2 of 4', 'Step 1 of 4']) {
      await emit('hardwareBackPress');
      expect(screen.getByText(step)).toBeOnTheScreen();
    }
    expect(exit).not.toHaveBeenCalled();
    await emit('hardwareBackPress');
    expect(exit).toHaveBeenCalledTimes(1);
  });
}
