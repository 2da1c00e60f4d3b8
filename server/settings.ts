import { resolve, sep } from 'node:path';

import * as v from 'valibot';

import { SECOND_MS } from '../src/config/durations.ts';
import type { Source } from '../src/config/model.ts';
import { StartError } from './context.ts';
import { isAddressRange } from './http/sender.ts';

/** Browsers keep storage per port, so the demo's own port keeps sample data out of the live app's cache. */
export const DEFAULT_PORTS = { live: 8080, demo: 8090 } as const;

export interface ProviderSettings {
  urls: Record<Source, string>;
  openMeteoKey?: string;
  /** An address at which the providers can reach the operator. */
  contact?: string;
  timeoutMs: number;
}

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  trustProxy: string[];
  providers: ProviderSettings;
}

function wholeNumber(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

const endpoint = v.pipe(
  v.string(),
  v.check((text) => {
    const url = URL.parse(text);
    return url !== null && /^https?:$/.test(url.protocol) && !url.username && !url.password;
  }, 'must be a full http or https URL, without a user name or password'),
);

const EnvironmentSchema = v.object({
  HOST: v.optional(
    v.pipe(v.string(), v.regex(/^[\w.:%-]+$/, 'must be a host name or an IP address, such as 0.0.0.0')),
    '127.0.0.1',
  ),
  PORT: v.optional(wholeNumber(0, 65_535)),
  DATA_DIR: v.optional(
    v.pipe(
      v.string(),
      v.transform((path) => resolve(path)),
      v.check(
        (path) => !path.split(sep).includes('node_modules'),
        'must lie outside node_modules, which the next install would empty',
      ),
    ),
    'data',
  ),
  TRUST_PROXY: v.pipe(
    v.optional(v.string(), ''),
    v.transform((text): string[] => text.match(/[^\s,]+/g) ?? []),
    v.everyItem(isAddressRange, 'must list IP addresses or ranges, such as 203.0.113.7,2001:db8::/32'),
  ),
  WIND_URL: v.optional(endpoint),
  WAVES_URL: v.optional(endpoint),
  SIGHTINGS_URL: v.optional(endpoint, 'https://api.inaturalist.org/v2/observations'),
  OPEN_METEO_API_KEY: v.optional(v.string()),
  CONTACT: v.optional(v.pipe(v.string(), v.regex(/^[ -~]+$/, 'must be one line of ASCII text'))),
  PROVIDER_TIMEOUT_SECONDS: v.optional(wholeNumber(1, 120), '20'),
});

/** A blank value counts as unset. Messages never repeat a value, which could hold a secret. */
export function readSettings(environment: Record<string, string | undefined>, demo: boolean): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = v.safeParse(EnvironmentSchema, Object.fromEntries(given), { abortPipeEarly: true });
  if (!result.success) {
    throw new StartError(result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`).join('\n'));
  }

  const values = result.output;
  const hostPrefix = values.OPEN_METEO_API_KEY ? 'customer-' : '';
  return {
    host: values.HOST,
    port: values.PORT ?? DEFAULT_PORTS[demo ? 'demo' : 'live'],
    dataDir: values.DATA_DIR,
    trustProxy: values.TRUST_PROXY,
    providers: {
      urls: {
        wind: values.WIND_URL ?? `https://${hostPrefix}api.open-meteo.com/v1/forecast`,
        waves: values.WAVES_URL ?? `https://${hostPrefix}marine-api.open-meteo.com/v1/marine`,
        sightings: values.SIGHTINGS_URL,
      },
      openMeteoKey: values.OPEN_METEO_API_KEY,
      contact: values.CONTACT,
      timeoutMs: values.PROVIDER_TIMEOUT_SECONDS * SECOND_MS,
    },
  };
}
