import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { readSettings } from '../../server/settings.ts';
import { BEACH_BY_ID } from '../../src/config/beaches.ts';
import { apiClient, newReport } from '../support/api-client.ts';
import { afterThisTest, scenario, tempFolder } from '../support/scenario.ts';
import { serverCommand, spawnServer } from '../support/server-process.ts';

function start(env, ...flags) {
  const server = spawnServer([...serverCommand(), ...flags], { env: { DATA_DIR: tempFolder(), ...env } });
  afterThisTest(server.stop);
  return server;
}

async function expectRefusal(server, message) {
  expect(await server.exit).toBe(1);
  expect(server.output()).toMatch(message);
  expect(server.output()).not.toContain('    at ');
}

describe('settings', () => {
  test('default to loopback and the free hosts, and the demo has a port of its own', () => {
    const settings = readSettings({ PORT: ' ', WIND_URL: '' }, false);
    expect(settings).toMatchObject({ host: '127.0.0.1', port: 8080 });
    expect(settings.providers.urls.wind).toBe('https://api.open-meteo.com/v1/forecast');
    expect(readSettings({}, true).port).toBe(8090);
    expect(readSettings({ PORT: ' 3000 ' }, true).port).toBe(3000);
  });

  test('a key selects Open-Meteo’s paid hosts', () => {
    expect(readSettings({ OPEN_METEO_API_KEY: 'k' }, false).providers.urls).toMatchObject({
      wind: 'https://customer-api.open-meteo.com/v1/forecast',
      waves: 'https://customer-marine-api.open-meteo.com/v1/marine',
    });
  });

  test.each([
    ['PORT', 'eighty'],
    ['PORT', '65536'],
    ['HOST', 'http://localhost'],
    ['DATA_DIR', 'node_modules/data'],
    ['WIND_URL', 'localhost:8080/v1/forecast'],
    ['WAVES_URL', 'ftp://127.0.0.1/'],
    ['SIGHTINGS_URL', 'http://user:password@127.0.0.1/'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '192.0.2.7, 192.0.2.0/33'],
    ['CONTACT', 'one\r\ntwo'],
    ['PROVIDER_TIMEOUT_SECONDS', '0'],
  ])('%s=%j is refused by name', (name, value) => {
    expect(() => readSettings({ [name]: value }, false)).toThrow(new RegExp(`^${name} must`));
  });
});

describe('the start stops with a plain message', () => {
  test('for a bad setting', () => expectRefusal(start({ PORT: '-1' }), /^PORT must be a whole number/));

  test('for an unknown option', () => expectRefusal(start({}, '--dmeo'), /--dmeo[^]*--help/));

  test('for a port in use', async () => {
    const { port } = new URL((await scenario()).server.url);
    await expectRefusal(start({ PORT: port }), new RegExp(`PORT ${port}: .*already in use`));
  });

  test('for a damaged database', async () => {
    const DATA_DIR = tempFolder();
    writeFileSync(join(DATA_DIR, 'live.sqlite'), 'not a database'.repeat(100));
    await expectRefusal(start({ DATA_DIR }), /live.sqlite: file is not a database. Check DATA_DIR/);
  });

  test('for a database from a later release', async () => {
    const DATA_DIR = tempFolder();
    const database = new DatabaseSync(join(DATA_DIR, 'live.sqlite'));
    database.exec('PRAGMA user_version = 99');
    database.close();
    await expectRefusal(start({ DATA_DIR }), /it has format 99/);
  });
});

test('with no network after a demo, there is no reading, no sample data, and the log says why', async () => {
  const DATA_DIR = tempFolder();
  const demo = start({ DATA_DIR }, '--demo');
  const demoApi = apiClient(await demo.ready());
  expect((await demoApi.post(newReport())).status).toBe(201);
  expect(await demoApi.health()).toMatchObject({ status: 'ok', sample: true });
  const marks = await demoApi.marks();
  expect(marks).toHaveLength(6);
  expect(marks.filter(({ beachId }) => !BEACH_BY_ID.has(beachId))).toEqual([]);
  await demo.stop();

  const live = start({ DATA_DIR });
  const api = apiClient(await live.ready());
  expect(await api.forecast()).toMatchObject({ days: [], sightings: [], sample: false });
  expect(await api.marks()).toEqual([]);
  expect(await api.levelsAt('es-trenc', new Date())).toEqual(['NONE', 'NONE', 'NONE', 'NONE']);
  expect(live.output()).toMatch(
    /Could not fetch wind: cannot reach 127.0.0.1:2 \(ECONNREFUSED\)[^]*npm run demo/,
  );
  await live.stop();
  expect(readdirSync(DATA_DIR)).toEqual(['demo.sqlite', 'live.sqlite']);
});
