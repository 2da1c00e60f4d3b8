// The test server in a process of its own, for tests whose environment cannot load Fastify.
// forked-server.ts starts it and describes the commands.
import { MILD_WEATHER } from './test-providers.ts';
import { startTestServer } from './test-server.ts';

let server;
let clock;
let data;

const commands = {
  async reset({ now, sample, marks, switches, ...providerData }) {
    // The port stays, because the app reads its address once.
    const port = server && Number(new URL(server.url).port);
    await server?.close();
    clock = now;
    data = providerData;
    server = await startTestServer({
      port,
      sample,
      marks,
      switches,
      now: () => (clock ? new Date(clock) : new Date()),
      weather: (_cell, date) => ({ ...MILD_WEATHER, ...data.weather, ...data.weatherByDate?.[date] }),
      sightings: () => data.sightings ?? [],
    });
    return server.url;
  },
  setClock: (now) => void (clock = now),
  setSwitches: (switches) => void Object.assign(server.switches, switches),
  refresh(providerData) {
    Object.assign(data, providerData);
    return server.refresh();
  },
  requests: () => server.requests,
  async call({ method, path, body, headers }) {
    const response = await fetch(server.url + path, {
      method,
      headers: { connection: 'close', ...(body && { 'content-type': 'application/json' }), ...headers },
      body: body && JSON.stringify(body),
    });
    return { status: response.status, body: response.status === 204 ? null : await response.json() };
  },
};

let queue = Promise.resolve();
process.on('message', ({ id, command, argument }) => {
  queue = queue
    .then(() => commands[command](argument))
    .then(
      (result) => process.send({ id, result }),
      (error) => process.send({ id, error: error.stack }),
    );
});
process.on('disconnect', () => process.exit());
