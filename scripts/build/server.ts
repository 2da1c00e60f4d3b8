import { build } from 'esbuild';

import manifest from '../../package.json' with { type: 'json' };

// Node strips no types under node_modules, so the package holds the server as one JavaScript file.
await build({
  entryPoints: ['server/main.ts'],
  outfile: 'dist/server.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node24',
  external: Object.keys(manifest.dependencies),
});
