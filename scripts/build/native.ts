// Checks that the iOS and Android bundles build. The values below only stand in: these bundles are not for release.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expoExport, filesUnder } from './expo-export.ts';

const PLATFORMS = ['ios', 'android'];
const API_URL = 'https://forecast.example';
const MAPBOX_TOKEN = 'pk.placeholder-for-bundling-only';

// Hermes's compiler is not built for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

for (const withToken of [false, true]) {
  const variant = withToken ? 'with-mapbox' : 'without-mapbox';
  const outputDir = join('dist', 'native', variant);
  expoExport(
    [...PLATFORMS.flatMap((name) => ['--platform', name]), '--output-dir', outputDir, ...bytecodeFlags],
    {
      EXPO_PUBLIC_API_URL: API_URL,
      EXPO_PUBLIC_MAPBOX_TOKEN: withToken ? MAPBOX_TOKEN : '',
    },
  );

  for (const platform of PLATFORMS) {
    const files = filesUnder(join(outputDir, '_expo', 'static', 'js', platform));
    const bundle = Buffer.concat(files.map((file) => readFileSync(file)));
    if (!bundle.includes(API_URL) || bundle.includes(MAPBOX_TOKEN) !== withToken) {
      throw new Error(`The ${platform} bundle ${variant} does not hold the settings that it was built with.`);
    }
    console.log(`${platform} ${variant}: ${(bundle.length / 1e6).toFixed(1)} MB`);
  }
}
