// The preset's views have no size, and the outline map draws nothing without one.
jest.mock('react-native/Libraries/Components/View/View', () => {
  const view = jest.requireActual('@react-native/jest-preset/jest/mocks/View');
  view.default.prototype.getBoundingClientRect = () => ({ width: 358, height: 320 });
  return view;
});

jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: require('react-native').View }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `jellyfish://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('@gorhom/bottom-sheet', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, BottomSheetScrollView: View };
});
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
