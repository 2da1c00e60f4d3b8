import { fork } from 'node:child_process';

import { bundled } from './bundle.ts';

/**
 * The real server in a child process, started from the project's root. It keeps its `url` across resets.
 *
 * Options, here and for `reset`, are plain JSON and all optional:
 * - `now`: a Date or an ISO time, at which the clock stands still. Without it, the real clock runs.
 * - `weather`: `{ windKmh, windFromDeg, waveM, waveFromDeg }` for every cell; any may be null.
 * - `weatherByDate`: `{ '2026-08-11': { windKmh: null } }`, laid over `weather`.
 * - `sightings`: `[{ lat, lon, observedOn, taxon }]`.
 * - `sample`, `marks` and `switches` as in test-server.ts.
 */
export async function forkTestServer(options = {}) {
  const child = fork(bundled('tests/support/test-server-process.ts'), { execArgv: [] });
  const waiting = new Map();
  let lastId = 0;

  child.on('message', ({ id, result, error }) => {
    if (error) waiting.get(id).reject(new Error(error));
    else waiting.get(id).resolve(result);
    waiting.delete(id);
  });
  const exited = new Promise((resolve) => child.once('exit', resolve)).then((code) => {
    for (const { reject } of waiting.values()) reject(new Error(`The test server ended with code ${code}.`));
  });

  const send = (command, argument) =>
    new Promise((resolve, reject) => {
      waiting.set(++lastId, { resolve, reject });
      child.send({ id: lastId, command, argument }, (error) => error && reject(error));
    });

  return {
    url: await send('reset', options),
    /** Starts again with an empty database and the switches off, and fetches from the providers. */
    reset: (next = {}) => send('reset', next),
    setClock: (now) => send('setClock', now),
    setSwitches: (switches) => send('setSwitches', switches),
    /** Fetches from the providers again, after taking any new `weather`, `weatherByDate` or `sightings`. */
    refresh: (providerData = {}) => send('refresh', providerData),
    /** Every API call since the last reset, as `{ method, url }`. */
    requests: () => send('requests'),
    /** Calls the API as another device would, and gives `{ status, body }`. */
    call: (method, path, body, headers) => send('call', { method, path, body, headers }),
    async close() {
      child.kill();
      await exited;
    },
  };
}
