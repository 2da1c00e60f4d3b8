import { once } from 'node:events';
import { connect } from 'node:net';

import { CONNECTION_LIMITS } from '../../server/http/connections.ts';
import { BEACHES } from '../../src/config/beaches.ts';
import { newReport } from '../support/api-client.ts';
import { realServer } from '../support/real-server.ts';
import { afterThisTest } from '../support/scenario.ts';
import { eventually } from '../support/server-process.ts';

const get = (path, headers = 'host: a\r\n') => `GET ${path} HTTP/1.1\r\n${headers}\r\n`;
const padding = (count, bytes) =>
  Array.from({ length: count }, (_, n) => `x${n}: ${'.'.repeat(bytes)}\r\n`).join('');

function post(headers) {
  const body = JSON.stringify(newReport());
  const head = `host: a\r\ncontent-type: application/json\r\ncontent-length: ${body.length}\r\n${headers}`;
  return `POST /reports HTTP/1.1\r\n${head}\r\n${body}`;
}

async function open(port) {
  const socket = connect(port, '127.0.0.1');
  afterThisTest(() => socket.destroy());
  await once(socket, 'connect');
  return socket.on('error', () => {});
}

/** The statuses that come back, once there are `count` or the server has hung up. */
function exchange(socket, requests, count = 1) {
  let received = '';
  const statuses = () => [...received.matchAll(/HTTP\/1\.1 (\d+)/g)].map((match) => Number(match[1]));
  socket.write(requests);
  return new Promise((resolve) => {
    socket.on('close', () => resolve(statuses()));
    socket.on('data', (bytes) => {
      received += bytes;
      if (statuses().length >= count) resolve(statuses());
    });
  });
}

test('connections that each queue 2,000 requests and never read are closed, and the server lives', async () => {
  const { api, port } = await (await realServer()).start();
  // Node answers the last kind by itself.
  for (const request of [get('/forecast'), get('/health'), get('/', 'host: a\r\nexpect: x\r\n')]) {
    const sockets = await Promise.all(Array.from({ length: 200 }, () => open(port)));
    for (const socket of sockets) socket.write(request.repeat(2000));
    expect((await api.health()).status).toBe('ok');
    await eventually(() => sockets.every((socket) => socket.resume().closed));
  }
  expect((await api.post(newReport())).status).toBe(201);
});

test('a connection may queue three requests at a time, each with 100 headers', async () => {
  const { api, port } = await (await realServer()).start();
  const socket = await open(port);
  const queued = (count) => exchange(socket, get('/reports/active').repeat(count), count);
  expect([await queued(3), await queued(3)].flat()).toEqual(Array(6).fill(200));
  expect((await queued(4)).length).toBeLessThan(4);

  const other = await open(port);
  expect(await exchange(other, post(padding(97, 1)))).toEqual([201]);
  expect(await exchange(other, post(padding(98, 1)))).toEqual([]);
  expect(await api.reportsAt('es-trenc')).toHaveLength(1);
});

test('with every connection taken by the largest requests, more are turned away and the rest served', async () => {
  const { launch } = await realServer();
  const server = launch();
  const port = Number(new URL(await server.ready()).port);
  const large = padding(96, 150);
  const sockets = [];
  while (sockets.length < CONNECTION_LIMITS.connections) {
    sockets.push(...(await Promise.all(Array.from({ length: 100 }, () => open(port)))));
    await exchange(sockets.at(-1), get('/reports/active'));
  }
  expect(await exchange(await open(port), get('/health'))).toEqual([]);

  const [visitor, ...crowd] = sockets;
  const unfinished = (post(large).repeat(2) + post(large)).slice(0, -1);
  const answers = await Promise.all(crowd.map((socket) => exchange(socket, unfinished, 2)));
  expect(answers.flat()).toEqual(Array(2 * crowd.length).fill(201));
  expect(await exchange(visitor, get('/forecast'))).toEqual([200]);

  for (const socket of crowd) socket.destroy();
  await eventually(async () => (await exchange(await open(port), get('/health'))).includes(200));
});

test('TRUST_PROXY lets a proxy with a public address name the sender', async () => {
  const { api } = await (await realServer()).start({ env: { TRUST_PROXY: '2001:db8::/32, 192.0.2.0/24' } });
  for (const [index, { id }] of BEACHES.slice(0, 13).entries()) {
    await api.post(newReport({ beachId: id, type: 'NO_JELLYFISH' }), `203.0.113.9, 192.0.2.${index}`);
  }
  expect((await api.health()).reports).toMatchObject({ taken: 12, refusedBy: { senderLimit: 1 } });
});
