import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json' with { type: 'json' };

const config: ExpoConfig = {
  name: 'Jellyfish Beach Forecast',
  slug: 'jellyfish-beach-forecast',
  scheme: 'jellyfish-beach-forecast',
  version: packageJson.version,
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
};

export default config;
