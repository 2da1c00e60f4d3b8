import { existsSync } from 'node:fs';
import { join } from 'node:path';

import manifest from '../package.json' with { type: 'json' };
import { HELP, readCommandLine } from './command-line.ts';
import { StartError } from './context.ts';
import { serve } from './serve.ts';
import { readSettings } from './settings.ts';

// The packed server is dist/server.js, as deep as this file, so the one path serves both.
const WEB_DIR = join(import.meta.dirname, '..', 'dist', 'web');

async function main(): Promise<void> {
  const flags = readCommandLine(process.argv.slice(2));
  if (flags.help) return console.log(HELP);
  if (flags.version) return console.log(manifest.version);

  const { env } = process;
  const settings = readSettings(
    {
      ...env,
      PORT: flags.port ?? env.PORT,
      HOST: flags.host ?? env.HOST,
      DATA_DIR: flags['data-dir'] ?? env.DATA_DIR,
    },
    flags.demo,
  );
  const webDir = flags['api-only'] ? undefined : WEB_DIR;
  if (webDir && !existsSync(join(webDir, 'index.html'))) {
    throw new StartError(`There is no web app in ${webDir}. Run "npm run build", or pass --api-only.`);
  }

  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop.abort());
  const now = (): Date => new Date();
  const log = (line: string): void => console.log(`${now().toISOString()} ${line}`);
  await serve({ settings, demo: flags.demo, webDir, now, log, stopped: stop.signal });
}

try {
  await main();
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
