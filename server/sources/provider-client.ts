import { text } from 'node:stream/consumers';

import * as v from 'valibot';

import manifest from '../../package.json' with { type: 'json' };
import { SECOND_MS } from '../../src/config/durations.ts';
import { messageOf } from '../context.ts';
import type { ProviderSettings } from '../settings.ts';

const MAX_REPLY_MB = 4;
const MAX_REASON_LENGTH = 200;
const NO_CONNECTION = /^(ENOTFOUND|EAI_AGAIN|ECONNREFUSED|E(NET|HOST)UNREACH|UND_ERR_CONNECT_TIMEOUT)$/;

/** The request never arrived, so it used none of the provider's quota. */
export class UnreachableError extends Error {}

export type GetJson = (endpoint: string, query: Record<string, string>) => Promise<unknown>;

/** Open-Meteo's error body, then those of iNaturalist's v1 and v2. */
const RefusalSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.union([
    v.pipe(
      v.object({ reason: v.string() }),
      v.transform((body) => body.reason),
    ),
    v.pipe(
      v.object({ error: v.string() }),
      v.transform((body) => body.error),
    ),
    v.pipe(
      v.object({ errors: v.tuple([v.object({ message: v.string() })]) }),
      v.transform((body) => body.errors[0].message),
    ),
  ]),
);

async function* limited(body: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
  let bytes = 0;
  for await (const chunk of body) {
    bytes += chunk.length;
    if (bytes > MAX_REPLY_MB * 2 ** 20) throw new Error(`the reply is over ${MAX_REPLY_MB} MB`);
    yield chunk;
  }
}

function explainTransportError(error: unknown, host: string): Error {
  const cause = (error as { cause?: NodeJS.ErrnoException }).cause;
  if (!cause) return new Error(messageOf(error));
  return NO_CONNECTION.test(cause.code ?? '')
    ? new UnreachableError(`cannot reach ${host} (${cause.code})`)
    : new Error(`the connection to ${host} failed (${cause.code ?? cause.message})`);
}

/** Errors end up in the log and in /health, so they hold no URL, no key and no control character. */
export function createProviderClient(settings: ProviderSettings, stopped: AbortSignal): GetJson {
  const { contact, openMeteoKey, timeoutMs } = settings;
  const headers = {
    accept: 'application/json',
    'user-agent': `${manifest.name}/${manifest.version}${contact ? ` (${contact})` : ''}`,
  };

  async function download(url: URL): Promise<{ status: number; body: string }> {
    const timeout = AbortSignal.timeout(timeoutMs);
    try {
      const response = await fetch(url, { headers, signal: AbortSignal.any([stopped, timeout]) });
      return { status: response.status, body: response.body ? await text(limited(response.body)) : '' };
    } catch (error) {
      if (timeout.aborted) throw new Error(`no complete reply within ${timeoutMs / SECOND_MS} s`);
      throw explainTransportError(error, url.host);
    }
  }

  function reasonIn(body: string): string {
    const refusal = v.safeParse(RefusalSchema, body);
    if (!refusal.success) return '';
    const reason = openMeteoKey ? refusal.output.replaceAll(openMeteoKey, '<key>') : refusal.output;
    return `: ${reason.slice(0, MAX_REASON_LENGTH).replace(/[\p{C}\s]+/gu, ' ')}`;
  }

  return async (endpoint, query) => {
    const url = new URL(endpoint);
    for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
    const { status, body } = await download(url);
    if (status !== 200) throw new Error(`HTTP ${status}${reasonIn(body)}`);
    try {
      return JSON.parse(body);
    } catch {
      throw new Error('the reply is not valid JSON');
    }
  };
}

export function parseReply<Schema extends v.GenericSchema>(
  schema: Schema,
  reply: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, reply, { abortEarly: true });
  if (result.success) return result.output;
  throw new Error(`the reply is not what was asked for, at ${v.getDotPath(result.issues[0]) ?? 'its top'}`);
}
