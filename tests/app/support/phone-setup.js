// One fake phone, written from the native source of these three modules. Its state is in device.js.
jest.mock('expo-location', () => require('./phone/expo-location.js'));
jest.mock('expo-task-manager', () => require('./phone/expo-task-manager.js'));
jest.mock('expo-notifications', () => require('./phone/expo-notifications.js'));
