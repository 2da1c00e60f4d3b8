import { parseArgs } from 'node:util';

import manifest from '../package.json' with { type: 'json' };
import { messageOf, StartError } from './context.ts';
import { DEFAULT_PORTS } from './settings.ts';

export const HELP = `Usage: ${manifest.name} [options]

Serves the jellyfish forecast for Mallorca's beaches: the API and the web app, on one port.

Options, each of which wins over its environment variable:
  --port <number>    PORT      Default ${DEFAULT_PORTS.live}, or ${DEFAULT_PORTS.demo} for the demo; 0 picks a free one
  --host <address>   HOST      Default 127.0.0.1; 0.0.0.0 lets other machines in
  --data-dir <path>  DATA_DIR  Where the database goes; default ./data
  --demo             Use sample weather, sightings and marks, and a separate database; needs no network
  --api-only         Leave out the web app
  -v, --version      Print the version
  -h, --help         Print this text

Further environment variables:
  WIND_URL, WAVES_URL, SIGHTINGS_URL  The providers' full endpoint URLs
  OPEN_METEO_API_KEY                  A paid Open-Meteo key; the free tier is non-commercial
  CONTACT                             An email address or URL that the providers can reach you at
  TRUST_PROXY                         Public addresses or ranges of your proxies, with commas between
  PROVIDER_TIMEOUT_SECONDS            Default 20`;

const OPTIONS = {
  port: { type: 'string' },
  host: { type: 'string' },
  'data-dir': { type: 'string' },
  demo: { type: 'boolean', default: false },
  'api-only': { type: 'boolean', default: false },
  version: { type: 'boolean', short: 'v' },
  help: { type: 'boolean', short: 'h' },
} as const;

export type CommandLine = ReturnType<typeof parseArgs<{ options: typeof OPTIONS }>>['values'];

export function readCommandLine(args: string[]): CommandLine {
  try {
    return parseArgs({ args, options: OPTIONS }).values;
  } catch (error) {
    throw new StartError(`${messageOf(error)}\nSee --help.`);
  }
}
