import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';

import { expoExport, inlinedDigest } from './expo-export.ts';
import { addCompileHint, precompress } from './exported-files.ts';

const WEB_DIR = 'dist/web';
const DIGEST_FILE = 'dist/web.sha256';
const INPUTS = [
  '{src,assets,public,scripts/build}/**',
  '{index.ts,app.*,babel.config.*,metro.config.*,tsconfig.json,package.json,package-lock.json}',
  'server/http/web-routes.ts',
  '.env*',
];

function inputsDigest(): string {
  const digest = createHash('sha256').update(inlinedDigest(process.env));
  for (const file of globSync(INPUTS).sort()) {
    if (statSync(file).isFile() && !/\.test\.tsx?$/.test(file))
      digest.update(file).update(readFileSync(file));
  }
  return digest.digest('hex');
}

const digest = inputsDigest();
const built = existsSync(`${WEB_DIR}/index.html`) && existsSync(DIGEST_FILE);

if (built && readFileSync(DIGEST_FILE, 'utf8') === digest) {
  console.error('The web app is up to date.');
} else {
  console.error('Building the web app, which takes about a minute the first time…');
  // Built aside, so that a server which is running never sees half of it.
  const nextDir = `${WEB_DIR}-${process.pid}`;
  process.on('exit', () => rmSync(nextDir, { recursive: true, force: true }));
  expoExport(['--platform', 'web', '--output-dir', nextDir]);
  addCompileHint(nextDir);
  // Workbox takes a second to load, which a start with nothing to build is spared.
  const { makeOffline } = await import('./offline.ts');
  await makeOffline(nextDir);
  precompress(nextDir);

  rmSync(WEB_DIR, { recursive: true, force: true });
  renameSync(nextDir, WEB_DIR);
  writeFileSync(DIGEST_FILE, digest);
}
