import { setTimeout as sleep } from 'node:timers/promises';

import { refuse } from '../../server/http/errors.ts';
import { API_PATH } from '../../server/http/web-routes.ts';
import { createService } from '../../server/service.ts';
import { startTestProviders } from './test-providers.ts';

/**
 * The real server on an in-memory database, fed by the stand-in providers and already refreshed once.
 * It runs no timer, so moving the clock ages the data until `refresh()` is called.
 *
 * Options: `now`, `webDir`, `sample`, `port`, `switches` to start with, and the providers' `weather` and
 * `sightings`. `marks` is a list of `{ beachId, date }`, or a function of the island's date, to serve beside
 * those that reports leave. Tests of the server itself can also pass `databaseFile`, `trustProxy`, `providers`
 * and `providerSettings`.
 *
 * The switches act on API calls only, so the web app's files still load:
 * - `delayMs` holds each call back before it is handled.
 * - `refuse` answers each POST and DELETE with 429.
 * - `offline` drops the connection unanswered.
 * - `providersFailing` is true, or a list of sources, and shows at the next `refresh()`.
 */
export async function startTestServer(options = {}) {
  const { now = () => new Date(), webDir, sample = false, port = 0, databaseFile = ':memory:' } = options;
  const switches = {
    delayMs: 0,
    refuse: false,
    offline: false,
    providersFailing: false,
    ...options.switches,
  };
  const providers = options.providers ?? (await startTestProviders(options, switches));
  const requests = [];
  const log = [];
  const service = createService({
    databaseFile,
    providers: { urls: providers.urls, timeoutMs: 10_000, ...options.providerSettings },
    webDir,
    sample,
    sampleMarks: typeof options.marks === 'function' ? options.marks : () => options.marks ?? [],
    trustProxy: options.trustProxy,
    now,
    log: (line) => log.push(line),
  });

  service.app.addHook('onRequest', async (request, reply) => {
    if (!API_PATH.test(request.url)) return;
    requests.push({ method: request.method, url: request.url });
    if (switches.offline) return reply.hijack().raw.destroy();
    if (switches.refuse && request.method !== 'GET')
      return refuse(reply, [429, 'refused', 'Try again later.']);
  });
  // After the body is read, so that a call which the client gives up on still takes effect.
  service.app.addHook('preHandler', async (request) => {
    if (switches.delayMs && API_PATH.test(request.url)) await sleep(switches.delayMs, null, { ref: false });
  });

  await service.forecaster.refresh();
  return {
    url: await service.app.listen({ host: '127.0.0.1', port }),
    switches,
    /** Every API call so far, as `{ method, url }`. */
    requests,
    log,
    providers,
    /** Fetches all three sources now, due or not. */
    refresh: () => service.forecaster.refresh(true),
    /** Does what the running server's timers do. */
    async tick() {
      service.sweeper.noticeOutsideChanges();
      await service.sweeper.sweep();
      await service.forecaster.refresh();
    },
    async close() {
      await service.close();
      if (!options.providers) providers.close();
    },
  };
}
