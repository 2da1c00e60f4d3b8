import { build } from 'esbuild';

import manifest from '../../package.json' with { type: 'json' };

// Node strips no types under node_modules, so the package needs the server as JavaScript. The checkout's
// commands run this file too: loading date-fns module by module costs Node two seconds and 200 MB.
await build({
  entryPoints: ['server/main.ts'],
  outfile: 'dist/server.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node24',
  external: Object.keys(manifest.dependencies),
});
