import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { apiClient } from './api-client.ts';
import { startTestProviders } from './test-providers.ts';
import { startTestServer } from './test-server.ts';

export const START = '2026-08-10T08:00:00.000Z';

const cleanUps = [];
afterEach(async () => {
  while (cleanUps.length > 0) await cleanUps.pop()();
});

export function afterThisTest(cleanUp) {
  cleanUps.push(cleanUp);
}

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'jellyfish-'));
  afterThisTest(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const tempDatabase = () => join(tempFolder(), 'live.sqlite');

/** A server and its providers on a clock that stands still, closed when the test ends. */
export async function scenario({ start = START, answers, ...options } = {}) {
  let nowMs = Date.parse(start);
  const now = () => new Date(nowMs);
  const providers = await startTestProviders({ now, ...options });
  afterThisTest(providers.close);
  Object.assign(providers.answers, answers);

  const world = {
    now,
    providers,
    advance: (ms) => void (nowMs += ms),
    callsTo: (source) => providers.calls.filter((call) => call.source === source),
    levels: (beachId = 'es-trenc') => world.api.levelsAt(beachId, now()),
    async restart(changes = {}) {
      await world.server?.close();
      world.server = await startTestServer({ now, providers, ...options, ...changes });
      world.api = apiClient(world.server.url);
    },
  };
  await world.restart();
  afterThisTest(() => world.server.close());
  return world;
}
