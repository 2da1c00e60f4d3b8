import { execFile } from 'node:child_process';
import { cpSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { tempFolder } from '../../support/scenario.ts';

/** A copy of the web build, for a server whose release is to be replaced. */
export function firstRelease() {
  const webDir = tempFolder();
  cpSync('dist/web', webDir, { recursive: true, filter: (file) => !/\.(gz|br)$/.test(file) });
  return webDir;
}

const renamed = (text) => text.replaceAll(/-[0-9a-f]{32}\.js/g, `-${'2'.repeat(32)}.js`);

/** Replaces the release as a new build does: every script has a new name, and the old ones are gone. */
export async function redeploy(webDir) {
  for (const file of ['service-worker.js', 'offline.js']) rmSync(join(webDir, file));
  for (const file of globSync(join(webDir, '**/*.{js,html}'))) {
    const text = readFileSync(file, 'utf8')
      .replace('<script src="/offline.js" defer></script>', '')
      .replaceAll('What to do', 'What to do now');
    rmSync(file);
    writeFileSync(renamed(file), renamed(text));
  }
  const program = `(await import('./scripts/build/offline.ts')).makeOffline(process.argv[1])`;
  await promisify(execFile)(process.execPath, ['-e', program, webDir]);
}

/** Resolves once the service worker has saved the app and serves this page. */
export const appSaved = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
