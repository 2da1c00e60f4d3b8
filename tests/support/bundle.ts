import { execFileSync } from 'node:child_process';
import { renameSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import manifest from '../../package.json' with { type: 'json' };

const built = new Set();

/** Bundles a server as the release does. It then starts several times sooner than from its source files. */
export function bundled(entry) {
  const file = resolve('.cache', `test-${basename(entry, '.ts')}.js`);
  if (!built.has(file)) {
    // Renamed into place, since another test file may be starting from it.
    const draft = `${file}.${process.pid}`;
    const external = Object.keys(manifest.dependencies).map((name) => `--external:${name}`);
    const options = ['--bundle', '--platform=node', '--format=esm', '--target=node24', '--log-level=error'];
    execFileSync('node_modules/.bin/esbuild', [entry, ...options, ...external, `--outfile=${draft}`]);
    renameSync(draft, file);
    built.add(file);
  }
  return file;
}
