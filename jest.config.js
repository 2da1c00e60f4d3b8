import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

const ESM_PACKAGES =
  'react-native|@react-native|expo|@expo|standard-navigation|@rnmapbox|@shopify/flash-list|@gorhom|fast-check|pure-rand';

const SCRIPTS = '\\.[jt]sx?$';

function phoneTransform(platform) {
  const [babelJest, babelOptions] = { ios, android }[platform].transform[SCRIPTS];
  return { [SCRIPTS]: ['<rootDir>/tests/support/phone-transform.cjs', { babelJest, babelOptions }] };
}

const phone = (platform, ...names) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: names.map((name) => `<rootDir>/tests/app/**/${name}.test.ts?(x)`),
  transform: phoneTransform(platform),
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['jest', 'phone', 'screen'].map((part) => `<rootDir>/tests/app/support/${part}-setup.js`),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Metro takes its source, whose worklets differ from those of its CommonJS build.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    // Metro finds a picture by its density's suffix, and Jest does not.
    '/assets/pins/([a-z-]+)\\.png$': '<rootDir>/assets/pins/$1@3x.png',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

const node = (displayName, ...folders) => ({
  displayName,
  testEnvironment: 'node',
  // A global is many times slower to reach from Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'ArrayBuffer', 'Map', 'Math', 'Object', 'RegExp', 'Set'],
  testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.ts`),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.[jt]s$': '<rootDir>/tests/support/node-transform.cjs' },
  transformIgnorePatterns: ['/node_modules/(?!(content-disposition|cookie|fast-check|pure-rand)/)'],
});

export default {
  // The first test of a phone preset also transforms React Native, on cores that it may have to share.
  testTimeout: 300_000,
  maxWorkers: '100%',
  projects: [
    node('unit', 'src', 'scripts', 'tests/simulation'),
    node('server', 'server', 'tests/server'),
    phone('ios', '*'),
    // A file named *.both.test.* covers something in which the platforms differ.
    phone('android', 'acceptance*', '*.both'),
    node('browser', 'tests/browser'),
    node('release', 'tests/release'),
    node('real-data', 'tests/real-data'),
  ],
};
