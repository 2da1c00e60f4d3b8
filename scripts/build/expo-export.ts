import { spawnSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';

type Environment = Record<string, string | undefined>;

/** Stands for the variables that Expo writes into a bundle. */
export function inlinedDigest(environment: Environment): string {
  const inlined = Object.entries(environment).filter(
    ([name, value]) => name.startsWith('EXPO_PUBLIC_') && value,
  );
  return hash('sha256', JSON.stringify(inlined.sort())).slice(0, 12);
}

/** Ends this process if the export fails. */
export function expoExport(args: string[], variables: Environment = {}): void {
  const env = { ...process.env, ...variables, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  // Metro keeps its cache in TMPDIR and would reuse a file with other values inlined, so each set has its own.
  const cacheDir = resolve('node_modules', '.cache', `metro-${inlinedDigest(env)}`);
  mkdirSync(cacheDir, { recursive: true });

  const { status } = spawnSync(process.execPath, ['node_modules/expo/bin/cli', 'export', ...args], {
    env: { ...env, TMPDIR: cacheDir },
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) process.exit(status ?? 1);
}
