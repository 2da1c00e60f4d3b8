import { once } from 'node:events';
import { join } from 'node:path';

import { apiClient } from './api-client.ts';
import { afterThisTest, tempFolder } from './scenario.ts';
import { eventually, providerVariables, serverCommand, spawnServer } from './server-process.ts';
import { startTestProviders } from './test-providers.ts';

/** The real server process and its providers, on a clock that the test can move forward. */
export async function realServer() {
  let offsetMs = 0;
  const now = () => new Date(Date.now() + offsetMs);
  const providers = await startTestProviders({ now });
  afterThisTest(providers.close);
  const dataDir = tempFolder();

  function launch({ wrapper = [], env } = {}) {
    const server = spawnServer([...wrapper, ...serverCommand()], {
      env: {
        ...providerVariables(providers.urls),
        DATA_DIR: dataDir,
        NODE_OPTIONS: '--import ./tests/support/movable-clock.js',
        ...env,
      },
      ipc: true,
    });
    afterThisTest(server.stop);

    async function advance(ms) {
      offsetMs += ms;
      server.child.send(ms);
      await once(server.child, 'message');
    }

    /** Skips second after second until `promise` settles. */
    async function hurry(promise) {
      let settled = false;
      void Promise.allSettled([promise]).then(() => (settled = true));
      await eventually(() => settled || advance(1000));
      return promise;
    }
    return { ...server, advance, hurry };
  }

  async function start(options) {
    const server = launch(options);
    const url = await server.ready();
    const api = apiClient(url);
    await eventually(async () =>
      Object.values((await api.health()).sources).every(({ fetchedAt }) => fetchedAt),
    );
    return { ...server, api, port: Number(new URL(url).port) };
  }
  return { now, providers, databaseFile: join(dataDir, 'live.sqlite'), launch, start };
}
