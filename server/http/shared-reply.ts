import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { SECOND_MS } from '../../src/config/durations.ts';
import type { Clock } from '../context.ts';
import type { Pacer } from '../pacer.ts';
import { commonHeaders } from './common-headers.ts';

const ENCODINGS = ['gzip'];

export interface SharedReplyContext {
  now: Clock;
  pacer: Pacer;
  sample: boolean;
}

export interface Built {
  body: unknown;
  expiresMs: number;
}

interface SharedReplyOptions {
  /** The reply is built again when this one's revision changes, or at `expiresMs`. */
  source: { readonly revision: number };
  build: (now: Date) => Built;
  /** How long a CDN may answer by itself. Browsers and phones always ask, and mostly get a 304. */
  cdnMaxAgeMs: number;
}

/** A handler for a reply that is the same for everyone, serialised and compressed once per change. */
export function sharedReply(
  context: SharedReplyContext,
  options: SharedReplyOptions,
): (request: FastifyRequest, reply: FastifyReply) => void {
  const cacheControl = context.sample
    ? 'private, no-cache'
    : `public, max-age=0, s-maxage=${options.cdnMaxAgeMs / SECOND_MS}, must-revalidate`;

  function encode(now: Date) {
    const { body, expiresMs } = options.build(now);
    const plain = Buffer.from(JSON.stringify(body));
    const tag = `"${hash('sha256', plain, 'base64url').slice(0, 22)}"`;
    // Weak, because both encodings share it.
    const unchangedHeaders = { etag: `W/${tag}`, 'cache-control': cacheControl, vary: 'accept-encoding' };
    const variant = (bytes: Buffer, encodingHeader = {}) => ({
      status: 200,
      bytes,
      headers: {
        ...unchangedHeaders,
        ...encodingHeader,
        'content-type': 'application/json; charset=utf-8',
        'content-length': String(bytes.length),
      },
    });
    return {
      revision: options.source.revision,
      builtMs: now.getTime(),
      datedSecond: Number.NaN,
      expiresMs,
      tag,
      unchanged: { status: 304, bytes: undefined, headers: unchangedHeaders },
      plain: variant(plain),
      gzip: variant(gzipSync(plain), { 'content-encoding': 'gzip' }),
    };
  }

  let cached: ReturnType<typeof encode> | undefined;

  return (request, reply) => {
    const now = context.now();
    const nowMs = now.getTime();
    if (cached?.revision !== options.source.revision || nowMs >= cached.expiresMs || nowMs < cached.builtMs) {
      cached = context.pacer.timed(() => encode(now));
    }

    const { unchanged, gzip, plain } = cached;
    const second = Math.floor(nowMs / SECOND_MS);
    if (cached.datedSecond !== second) {
      cached.datedSecond = second;
      for (const { headers } of [unchanged, gzip, plain]) Object.assign(headers, commonHeaders(now));
    }

    const accepted = negotiate(request.headers['accept-encoding'] ?? '', ENCODINGS) ? gzip : plain;
    const { status, headers, bytes } = request.headers['if-none-match']?.includes(cached.tag)
      ? unchanged
      : accepted;
    // These routes carry nearly all the traffic, and their bytes need nothing more from Fastify.
    reply.hijack().raw.writeHead(status, headers).end(bytes);
  };
}
