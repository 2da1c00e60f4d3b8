import { connect } from 'node:net';

import { HOUR_MS } from '../../src/config/durations.ts';
import { apiClient, newReport } from '../support/api-client.ts';
import { realServer } from '../support/real-server.ts';
import { eventually } from '../support/server-process.ts';
import { answerWith } from '../support/test-providers.ts';

test.each([
  ['hang', () => {}],
  ['return rubbish', answerWith('<html>\u0000 nan')],
  ['are down', (response) => response.destroy()],
])('providers that %s for 25 h give stale, then no reading, then recover', async (_, answer) => {
  const { now, providers, start } = await realServer();
  const { api, advance, hurry } = await start();
  const sources = async () => Object.values((await api.health()).sources);
  await eventually(async () => (await api.health()).status === 'ok');

  Object.assign(providers.answers, { wind: answer, waves: answer, sightings: answer });
  await advance(3 * HOUR_MS);
  await hurry(eventually(async () => (await sources()).every((source) => source.stale && source.lastError)));
  expect((await api.levelsAt('es-trenc', now()))[0]).not.toBe('NONE');

  await advance(22 * HOUR_MS);
  expect(await api.levelsAt('es-trenc', now())).toEqual(['NONE', 'NONE', 'NONE', 'NONE']);

  for (const source of Object.keys(providers.answers)) delete providers.answers[source];
  await advance(HOUR_MS);
  await eventually(async () => (await api.health()).status === 'ok');
  expect(await api.levelsAt('es-trenc', now())).not.toContain('NONE');
});

test('SIGTERM ends cleanly, with a provider hanging and a request half sent', async () => {
  const { providers, launch, start } = await realServer();
  providers.answers.wind = () => {};
  const server = launch({ env: { PROVIDER_TIMEOUT_SECONDS: '120' } });
  await eventually(() => providers.calls.length > 0);
  const url = await server.hurry(server.ready());
  const client = connect(new URL(url).port, '127.0.0.1').on('error', () => {});
  client.write(
    'POST /reports HTTP/1.1\r\nhost: a\r\ncontent-type: application/json\r\ncontent-length: 99\r\n\r\n{',
  );
  expect((await apiClient(url).health()).sources.wind).toMatchObject({ fetchedAt: null, lastError: null });

  expect(await server.stop('SIGTERM')).toBe(0);
  expect(server.output()).toMatch(/Stopping\.\n$/);

  delete providers.answers.wind;
  const { api } = await start();
  await eventually(async () => (await api.health()).status === 'ok');
});

test('a visit, with its mistakes, adds nothing to the log', async () => {
  const { api, output, stop } = await (await realServer()).start();
  await eventually(() => output().match(/Fetched/g).length === 3);
  const before = output();
  const report = newReport();
  await api.outlooks(new Date());
  await api.post(report);
  await api.reportsAt('es-trenc');
  await api.undo(report.id, 'wrong');
  await api.undo(report.id);
  await api.post('{"beachId":"es-trenc"');
  await api.call('GET', '/beaches/es-trenc/%zz');
  await stop();
  expect(output().slice(before.length)).toMatch(/^\S+ Stopping\.\n$/);
});
