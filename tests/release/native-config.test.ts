import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { cpSync, existsSync, globSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { LANGUAGES } from '../../src/config/model.ts';
import { tempFolder } from '../support/scenario.ts';

const EXPO = 'node_modules/expo/bin/cli';
const AUTOLINKING = 'node_modules/expo/bin/autolinking';
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: '',
};
const options = { env, encoding: 'utf8' };
const jsonFrom = (...args) => JSON.parse(execFileSync(process.execPath, [...args, '--json'], options));

const config = jsonFrom(EXPO, 'config', '--type', 'introspect');
const { ios, android } = config._internal.modResults;
const nativeFiles = (path) =>
  globSync(`node_modules/{*,@*/*}/android/${path}`).map((file) => readFileSync(file, 'utf8'));

describe('iOS', () => {
  const PROMPTS = ['NSLocationAlwaysAndWhenInUseUsageDescription', 'NSLocationWhenInUseUsageDescription'];

  test('asks only for the location', () => {
    expect(
      Object.keys(ios.infoPlist)
        .filter((key) => key.includes('UsageDescription'))
        .sort(),
    ).toEqual(PROMPTS);
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(ios.entitlements).toEqual({});
  });

  test.each(PROMPTS)('words %s in every language of the app', (prompt) => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
    const texts = LANGUAGES.map((language) => config.locales[language].ios[prompt]);
    expect(new Set(texts.filter(Boolean)).size).toBe(LANGUAGES.length);
    expect(ios.infoPlist[prompt]).toBe(texts[0]);
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const permissions = (removed) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('asks only for what the network, the geofences and their notification need', () => {
    expect(permissions(false)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
    expect(permissions(true)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  test('gains only the network state and notifications from the native modules’ own manifests', () => {
    const added = nativeFiles('src/main/AndroidManifest.xml')
      .flatMap((text) => [
        ...text.matchAll(/<uses-permission\s+android:name="(?:android\.permission\.)?(.+?)"/g),
      ])
      .map(([, name]) => name)
      .filter((name) => ![...permissions(false), ...permissions(true)].includes(name));
    expect(new Set(added)).toEqual(
      new Set(['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'POST_NOTIFICATIONS']),
    );
  });

  test('keeps the app’s data out of backups, and lists its languages', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:localeConfig': '@xml/locales_config',
    });
  });
});

describe('the projects that prebuild writes', () => {
  let gradleProperties, infoPlist;

  beforeAll(() => {
    const cwd = tempFolder();
    for (const path of ['app.config.ts', 'package.json', 'assets'])
      cpSync(path, join(cwd, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(cwd, 'node_modules'));
    const template = resolve('node_modules/expo/template.tgz');
    execFileSync(process.execPath, [EXPO, 'prebuild', '--no-install', '--template', template], {
      ...options,
      cwd,
      stdio: 'pipe',
    });
    gradleProperties = readFileSync(join(cwd, 'android/gradle.properties'), 'utf8').split('\n');
    infoPlist = readFileSync(join(cwd, 'ios/JellyfishBeachForecast/Info.plist'), 'utf8');
  });

  test('declare no iOS background mode, since geofences need none', () => {
    expect(infoPlist).toContain('NSLocationAlwaysAndWhenInUseUsageDescription');
    expect(infoPlist).not.toContain('UIBackgroundModes');
  });

  // The first check fails once no module needs the opt-out, which can then go.
  test.each([
    ['android.r8.proguardAndroidTxt.disallowed', /getDefaultProguardFile\(.proguard-android\.txt/],
    ['android.builtInKotlin', /apply plugin: .kotlin-android/],
  ])('turn off %s, under which a module’s build file stops Gradle', (key, usage) => {
    expect(nativeFiles('build.gradle{,.kts}').some((text) => usage.test(text))).toBe(true);
    expect(gradleProperties.filter((line) => line.startsWith(key))).toEqual([`${key}=false`]);
  });
});

test('every picture that the config names exists', () => {
  const pictures = new Set(JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g));
  expect(pictures.size).toBe(5);
  expect([...pictures].filter((picture) => !existsSync(picture))).toEqual([]);
});

test.each(['ios', 'android'])(
  '%s links the native modules, although they are devDependencies',
  (platform) => {
    const { devDependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
    const native = Object.keys(devDependencies).filter((name) =>
      ['build.gradle', 'build.gradle.kts'].some((file) =>
        existsSync(join('node_modules', name, 'android', file)),
      ),
    );
    const linked = [
      ...jsonFrom(AUTOLINKING, 'resolve', '-p', platform === 'ios' ? 'apple' : platform).modules.map(
        (module) => module.packageName,
      ),
      ...Object.keys(jsonFrom(AUTOLINKING, 'react-native-config', '-p', platform).dependencies),
    ];
    expect(native).toEqual(expect.arrayContaining(['expo-location', '@rnmapbox/maps']));
    expect(native.filter((name) => !linked.includes(name))).toEqual([]);
  },
);

describe('a release', () => {
  const exported = (platform, address) => [
    'export',
    '--platform',
    platform,
    '--output-dir',
    `.cache/refused-export/${platform}-${address}`,
  ];
  // What Xcode and Gradle run, on EAS too.
  const embedded = (platform) => [
    ...`export:embed --platform ${platform} --dev false --entry-file index.ts --bundle-output`.split(' '),
    '.cache/refused-export/main.jsbundle',
  ];

  test.concurrent.each([
    ['ios', '', exported],
    ['android', '', exported],
    ['ios', '', embedded],
    ['android', 'http://forecast.example', embedded],
    ['android', 'forecast.example', exported],
  ])('for %s with the server address %j stops and says why (%#)', async (platform, address, command) => {
    const { code, stdout, stderr } = await promisify(execFile)(
      process.execPath,
      [EXPO, ...command(platform, address)],
      {
        ...options,
        env: { ...env, EXPO_PUBLIC_API_URL: address },
      },
    ).catch((failure) => failure);
    expect(stdout + stderr).toContain(`A release for ${platform} needs EXPO_PUBLIC_API_URL`);
    expect(code).toBeGreaterThan(0);
  });
});

test.each([
  ['web', false],
  ['ios', true],
])('a build for %s with dev %s needs no server address', (platform, dev) => {
  const program = `import config from './metro.config.js';
    await config.transformer.getTransformOptions([], ${JSON.stringify({ platform, dev })});`;
  expect(spawnSync(process.execPath, ['--input-type=module', '-e', program], options).status).toBe(0);
});
