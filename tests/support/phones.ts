import { hash, randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { AxiosError } from 'axios';

import { createService } from '../../server/service.ts';
import { createClient } from '../../src/api/client.ts';
import { SYNC_RULES } from '../../src/config/rules.ts';
import { createRuntime } from '../../src/providers/runtime/create-runtime.ts';
import { listedAt } from '../../src/utils/reports/standing-reports.ts';
import { newReport, SECRET } from './api-client.ts';
import { afterThisTest, START } from './scenario.ts';
import { startTestProviders } from './test-providers.ts';

export const BEACH_ID = 'cala-millor';
/** Watch, at that beach in August. */
export const ONSHORE = { windKmh: 14, windFromDeg: 90, waveM: 0.6, waveFromDeg: 100 };

// A phone's `network` gets each request, and `deliver`, which takes it to the server and gives the reply.
export const online = (_request, deliver) => deliver();
export const offline = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));
export const timeOut = () => Promise.reject(new AxiosError('timeout exceeded', 'ETIMEDOUT'));
export const loseReply = (_request, deliver) => deliver().then(timeOut);
export const answering =
  (status, data = '<html></html>') =>
  async () => ({ status, data, headers: {} });
export const changing = (change) => (_request, deliver) =>
  deliver().then((reply) => ({ ...reply, ...change(reply) }));
/** `start` is a path, or a method. */
export const only = (start, network) => (request, deliver) =>
  (request.method === start || request.url.startsWith(start) ? network : online)(request, deliver);

/** One device's storage. Each `open()` is a tab, or a run of the app. */
export function memoryStorage(texts = {}) {
  const listeners = [];
  const disk = {
    texts,
    failing: { read: false, write: false },
    tellsOtherTabs: true,
    open() {
      const tab = {
        closed: false,
        getItem: async (key) =>
          disk.failing.read ? Promise.reject(new Error('Locked.')) : (texts[key] ?? null),
        async setItem(key, text) {
          if (disk.failing.write || tab.closed) throw new Error('Not written.');
          texts[key] = text;
          for (const other of listeners)
            if (disk.tellsOtherTabs && other.tab !== tab && other.key === key) other.listener();
        },
        onChange: (key, listener) => listeners.push({ tab, key, listener }),
      };
      return tab;
    },
  };
  return disk;
}

function newReportKeys() {
  const deleteSecret = randomUUID();
  return Promise.resolve({ id: randomUUID(), deleteSecret, deleteSecretHash: hash('sha256', deleteSecret) });
}

/** A real runtime and HTTP client, with no screens. */
function createPhone(world, { clockOffMinutes = 0, disk = memoryStorage(), network = online }) {
  let run;

  async function adapter(config, storage) {
    const { url, data: payload, headers } = config;
    const request = { method: config.method.toUpperCase(), url, payload, headers: headers.toJSON() };
    if (storage.closed) return offline();
    phone.requests.push(request);
    const response = await phone.network(request, () => world.call(request));
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError(`HTTP ${response.status}`, 'ERR_BAD_RESPONSE', config, undefined, response);
  }

  const listen = (event) => (listener) => {
    run[event] = listener;
    return () => undefined;
  };

  const phone = {
    clockOffMinutes,
    disk,
    network,
    requests: [],
    inForeground: true,
    async restart() {
      phone.quit();
      const storage = disk.open();
      phone.inForeground = true;
      phone.runtime = createRuntime({
        client: createClient({ adapter: (config) => adapter(config, storage) }),
        storage,
        clock: () => new Date(world.now().getTime() + phone.clockOffMinutes * 60_000),
        device: {
          newReportKeys,
          afterPaint: (work) => work(),
          isInForeground: () => phone.inForeground,
          onForeground: listen('foreground'),
          onConnectionChange: listen('connection'),
        },
      });
      await phone.runtime.stores.load();
      run = { storage };
      run.stop = phone.runtime.keepInSync();
      await world.settle();
    },
    quit() {
      if (!run) return;
      run.storage.closed = true;
      run.stop();
    },
    act(action) {
      void action(phone.runtime);
      return world.settle();
    },
    resume() {
      phone.inForeground = true;
      return phone.act(run.foreground);
    },
    reconnect() {
      phone.network = online;
      return phone.act(run.connection);
    },
    open(beachId = BEACH_ID) {
      run.leaveBeach?.();
      run.leaveBeach = phone.runtime.refresh.followBeach(beachId);
      return phone.act(({ refresh }) => refresh.reports());
    },
    refresh: () => phone.act(({ refresh, outbox }) => refresh.all().then(() => outbox.flush('all'))),
    send: (type, beachId = BEACH_ID) => phone.act(({ outbox }) => outbox.submit(beachId, type)),
    undo: (id = phone.own().at(-1).id) => phone.act(({ outbox }) => outbox.undo(id)),
    own: () => phone.runtime.stores.outbox.getState().own,
    statuses: () => phone.own().map(({ status }) => status),
    shown: () => phone.runtime.readings.get(),
    today: (beachId = BEACH_ID) => phone.shown().outlooks.get(beachId)[0],
    list: (beachId = BEACH_ID) => listedAt(beachId, phone.shown().standing),
    listedTypes: () => phone.list().map(({ type }) => type),
  };
  return phone;
}

/** The real server and any number of phones, in one process, on a clock that moves only when it is told to. */
export async function islandWithPhones({ start = START, sample = false, ...providerData } = {}) {
  jest.useFakeTimers({
    doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate', 'performance', 'hrtime'],
  });
  let nowMs = Date.parse(start);
  const inFlight = new Set();
  const now = () => new Date(nowMs);
  const phones = [];
  const providers = await startTestProviders({ now, weather: () => ONSHORE, ...providerData });
  const service = createService({
    databaseFile: ':memory:',
    providers: { urls: providers.urls, timeoutMs: 10_000 },
    sample,
    now,
    log: () => undefined,
  });

  const world = {
    now,
    providers,
    fetchWeather: () => service.forecaster.refresh(true),
    async call(request) {
      const reply = Promise.resolve(service.app.inject(request));
      inFlight.add(reply);
      const { statusCode, body, headers } = await reply.finally(() => inFlight.delete(reply));
      return { status: statusCode, data: body && JSON.parse(body), headers };
    },
    get: async (url) => (await world.call({ url })).data,
    /** Reports as someone else, and gives their way to undo it. */
    async report(type, beachId = BEACH_ID) {
      const payload = newReport({ type, beachId });
      await world.call({ method: 'POST', url: '/reports', payload });
      return () =>
        world.call({
          method: 'DELETE',
          url: `/reports/${payload.id}`,
          headers: { 'x-delete-secret': SECRET },
        });
    },
    async settle() {
      do {
        await Promise.allSettled(inFlight);
        await nextTurn();
      } while (inFlight.size > 0);
    },
    /** Every tick runs. */
    async pass(minutes) {
      for (let leftMs = Math.round(minutes * 60_000); leftMs > 0; leftMs -= SYNC_RULES.tickMs) {
        const stepMs = Math.min(leftMs, SYNC_RULES.tickMs);
        nowMs += stepMs;
        jest.advanceTimersByTime(stepMs);
        await world.settle();
      }
    },
    /** No tick runs, as when the phones are asleep. */
    skip: (minutes) => void (nowMs += Math.round(minutes * 60_000)),
    async phone(settings = {}) {
      const phone = createPhone(world, settings);
      phones.push(phone);
      await phone.restart();
      return phone;
    },
    async close() {
      world.close = () => undefined;
      for (const phone of phones) phone.quit();
      jest.useRealTimers();
      await service.close();
      providers.close();
    },
  };
  afterThisTest(() => world.close());
  await world.fetchWeather();
  return world;
}
