import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';
import { generateSW } from 'workbox-build';

import { API_PATH } from '../../server/http/web-routes.ts';
import { firstScreenScripts } from './exported-files.ts';

const PAGE_SCRIPT = 'offline.js';

async function addPageScript(webDir: string): Promise<void> {
  const atStart = firstScreenScripts(webDir);
  const scripts = globSync('_expo/**/*.js', { cwd: webDir }).map((file) => `/${file}`);
  await build({
    entryPoints: [join(import.meta.dirname, 'offline-page.ts')],
    outfile: join(webDir, PAGE_SCRIPT),
    format: 'iife',
    minify: true,
    define: { LAZY_SCRIPTS: JSON.stringify(scripts.filter((path) => !atStart.includes(path))) },
  });

  // Not in public/index.html, which the development server uses too: a worker would hide each edit.
  const page = join(webDir, 'index.html');
  const tag = `<script src="/${PAGE_SCRIPT}" defer></script>`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${tag}</body>`));
}

/** Adds the service worker, which saves the app's own files and never a reply of the API. */
export async function makeOffline(webDir: string): Promise<void> {
  await addPageScript(webDir);
  const { warnings } = await generateSW({
    swDest: join(webDir, 'service-worker.js'),
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, under which Expo puts the fonts.
    globIgnores: ['**/*.map', 'icons/*', 'metadata.json'],
    // The default of 2 MiB would leave out the app itself.
    maximumFileSizeToCacheInBytes: 10 * 2 ** 20,
    // These are named by their content, so they can come from the HTTP cache and be downloaded once.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_PATH],
    // Waiting for every tab to close would keep a phone on an old release for weeks.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  // Workbox only warns when it leaves a file out.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
