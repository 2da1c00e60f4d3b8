import { type IncomingMessage, type Server, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';

import type { onRequestHookHandler } from 'fastify';

import { SECOND_MS } from '../../src/config/durations.ts';

/** Together these bound the memory that clients can hold, to well under the heap limit. */
export const CONNECTION_LIMITS = {
  connections: 2000,
  /** Browsers, phones and proxies wait for each reply, but may ask again just before it counts as sent. */
  unansweredRequests: 3,
  headers: 100,
  requestMs: 30 * SECOND_MS,
  silenceMs: 30 * SECOND_MS,
} as const;

const unanswered = new WeakMap<Socket, number>();

function hangUp(socket: Socket): void {
  // Node goes on parsing what it has already read, which can be thousands of requests, and has no public way
  // to stop. Its parser takes -1 from this callback as an error.
  (socket as Socket & { parser: { onIncoming: () => number } }).parser.onIncoming = () => -1;
  socket.destroy();
}

function admit(response: ServerResponse): void {
  const { socket, rawHeaders } = response.req;
  const count = (unanswered.get(socket) ?? 0) + 1;
  if (count > CONNECTION_LIMITS.unansweredRequests || rawHeaders.length / 2 > CONNECTION_LIMITS.headers) {
    return hangUp(socket);
  }
  unanswered.set(socket, count);
  response.on('finish', () => unanswered.set(socket, unanswered.get(socket)! - 1));
}

/**
 * Closes a connection that goes over a limit. Node makes a response for every request, also for those that it
 * answers by itself and that no hook or listener sees.
 */
export class LimitedResponse<Request extends IncomingMessage> extends ServerResponse<Request> {
  constructor(...args: [Request]) {
    super(...args);
    admit(this);
  }
}

/** The request that went over a limit is already on its way to its route, and must change nothing there. */
export const dropIfClosed: onRequestHookHandler = (request, reply, done) => {
  if (request.socket.destroyed) reply.hijack();
  done();
};

export function limitConnections(server: Server): void {
  server.maxConnections = CONNECTION_LIMITS.connections;
  // Node drops further headers silently, which could hide the sender. One more lets `admit` see the excess.
  server.maxHeadersCount = CONNECTION_LIMITS.headers + 1;
  server.headersTimeout = server.requestTimeout = CONNECTION_LIMITS.requestMs;
  server.timeout = CONNECTION_LIMITS.silenceMs;
}
