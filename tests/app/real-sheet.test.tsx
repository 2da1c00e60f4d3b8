import 'react-native-gesture-handler/jestSetup';

import { BEACH, device, fire, launch, MILLOR, press } from './support/app';

jest.unmock('@gorhom/bottom-sheet');
jest.unmock('react-native-gesture-handler');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

test('a report goes through the real sheet, which speaks no English of its own and closes by its backdrop', async () => {
  // The sheet's library warns of its own use of Reanimated on every render.
  jest.spyOn(console, 'warn').mockImplementation();
  device.position = MILLOR;
  const screen = await launch(BEACH);
  await press('Report');
  expect(screen.queryAllByLabelText(/bottom sheet/i)).toEqual([]);
  await press('Jellyfish seen', 'Send');
  expect(screen.getByTestId('receipt')).toHaveTextContent(/Thanks/);
  await fire(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }), 'press');
  expect(screen.queryByLabelText('Close')).toBeNull();
});
