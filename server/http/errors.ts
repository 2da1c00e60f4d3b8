import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { Log } from '../context.ts';
import type { DatabaseHealth } from '../database-health.ts';
import { isDatabaseError } from '../database.ts';

export const MAX_BODY_BYTES = 1024;

export type Refusal = readonly [status: number, error: string, message: string];

export const NOT_FOUND: Refusal = [404, 'not_found', 'There is nothing at this address.'];

const BROKEN_JSON: Refusal = [400, 'invalid_json', 'The body is not valid JSON.'];
const BAD_REQUEST = ['bad_request', 'The request or its address is malformed.'] as const;

const FASTIFY_REFUSALS: Record<string, Refusal> = {
  FST_ERR_CTP_BODY_TOO_LARGE: [413, 'body_too_large', `The body is over ${MAX_BODY_BYTES} bytes.`],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: [415, 'not_json', 'The Content-Type must be application/json.'],
  FST_ERR_CTP_EMPTY_JSON_BODY: BROKEN_JSON,
  FST_ERR_CTP_INVALID_JSON_BODY: BROKEN_JSON,
};

export function refuse(reply: FastifyReply, [status, error, message]: Refusal): FastifyReply {
  return reply.code(status).header('cache-control', 'no-store').send({ error, message });
}

export function errorHandler(
  log: Log,
  databaseHealth: DatabaseHealth,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, _request, reply) => {
    const status = error.statusCode ?? 500;
    if (status < 500) {
      refuse(reply, FASTIFY_REFUSALS[error.code] ?? [status, ...BAD_REQUEST]);
    } else if (isDatabaseError(error)) {
      databaseHealth.failed(error);
      log(`The database refused a request: ${error.message}.`);
      refuse(reply, [503, 'storage_unavailable', `The database cannot be used: ${error.message}.`]);
    } else {
      // The message is left out, since it could quote the request.
      const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
      log([`A request failed with ${error.code ?? error.name}.`, ...frames].join('\n'));
      refuse(reply, [500, 'internal_error', 'The server failed. Try again later.']);
    }
  };
}
