// Checks that the iOS and Android bundles build. The settings only stand in: these bundles are not for release.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expoExport } from './expo-export.ts';
import { filesUnder } from './exported-files.ts';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIR = join('dist', 'native');
// A bundle holds the same modules with and without the token.
const SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://forecast.example',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.placeholder-for-bundling-only',
};

// Hermes's compiler is not built for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

expoExport(
  [...PLATFORMS.flatMap((name) => ['--platform', name]), '--output-dir', OUTPUT_DIR, ...bytecodeFlags],
  SETTINGS,
);

for (const platform of PLATFORMS) {
  const files = filesUnder(join(OUTPUT_DIR, '_expo', 'static', 'js', platform));
  const bundle = Buffer.concat(files.map((file) => readFileSync(file)));
  if (!Object.values(SETTINGS).every((value) => bundle.includes(value))) {
    throw new Error(`The ${platform} bundle does not hold the settings that it was built with.`);
  }
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(1)} MB`);
}
