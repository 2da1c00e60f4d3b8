import { senderFinder } from '../../server/http/sender.ts';
import { BEACHES } from '../../src/config/beaches.ts';
import { HOUR_MS } from '../../src/config/durations.ts';
import { newReport } from '../support/api-client.ts';
import { scenario } from '../support/scenario.ts';

const SENDER = '203.0.113.9';

/** Reports at one beach after another, and gives how many were taken. */
async function takenOf(count, api, types, forwardedFor = () => SENDER) {
  let taken = 0;
  for (const [index, { id }] of BEACHES.slice(0, count).entries()) {
    const report = newReport({ beachId: id, type: types[index % types.length] });
    if ((await api.post(report, forwardedFor(index))).status === 201) taken++;
  }
  return taken;
}

test('one sender gets 12 all-clears, 30 warnings and 30 other flags across the island', async () => {
  const { api } = await scenario();
  expect(await takenOf(14, api, ['NO_JELLYFISH'])).toBe(12);
  expect(await takenOf(32, api, ['FLAG_GREEN', 'FLAG_YELLOW'])).toBe(30);
  expect(await takenOf(32, api, ['FLAG_RED', 'FLAG_JELLYFISH', 'JELLYFISH_SEEN'])).toBe(30);
  expect(await api.post(newReport(), SENDER)).toMatchObject({
    status: 429,
    body: { error: 'too_many_reports' },
  });
  expect((await api.health()).reports).toEqual({
    taken: 72,
    takenWithoutSender: 0,
    refused: 7,
    refusedBy: { senderLimit: 7, beachLimit: 0, database: 0 },
  });

  // Each has one chance in 4,096 of sharing the spent counter.
  expect(await takenOf(10, api, ['FLAG_RED'], (index) => `198.51.100.${index}`)).toBeGreaterThanOrEqual(8);
});

test('retries and reports that a beach refuses are free, and undo gives nothing back', async () => {
  const { api } = await scenario();
  const report = newReport({ type: 'NO_JELLYFISH' });
  for (let sent = 0; sent < 3; sent++) await api.post(report, SENDER);
  await api.undo(report.id);
  await api.postMany(6, { type: 'FLAG_GREEN' });
  expect((await api.post(newReport({ type: 'NO_JELLYFISH' }), SENDER)).status).toBe(429);

  expect(await takenOf(12, api, ['NO_JELLYFISH'])).toBe(11);
  expect((await api.post(report, SENDER)).status).toBe(201);
});

test('the allowance comes back after 3 h', async () => {
  const { api, advance } = await scenario();
  await takenOf(12, api, ['NO_JELLYFISH']);
  advance(3 * HOUR_MS - 1);
  expect(await takenOf(1, api, ['NO_JELLYFISH'])).toBe(0);
  advance(1);
  expect(await takenOf(13, api, ['NO_JELLYFISH'])).toBe(12);
});

test.each([
  ['naming other addresses', (index) => `198.51.100.${index}, ${SENDER}`],
  ['moving within an IPv6 /64', (index) => `2001:db8:0:7:${index}::1`],
  ['coming through different proxies that are trusted', (index) => `${SENDER}, 192.0.2.${index}`],
])('%s does not get round the limit', async (_, forwardedFor) => {
  const { api } = await scenario({ trustProxy: ['192.0.2.0/24'] });
  expect(await takenOf(14, api, ['NO_JELLYFISH'], forwardedFor)).toBe(12);
});

test('a trusted peer that names no sender is not limited, and its reports are counted', async () => {
  const { api } = await scenario();
  expect(await takenOf(14, api, ['NO_JELLYFISH'], () => undefined)).toBe(14);
  expect((await api.health()).reports).toMatchObject({ taken: 14, takenWithoutSender: 14 });
});

test.each([
  [SENDER, undefined, SENDER],
  [SENDER, '198.51.100.1, 10.0.0.1', SENDER],
  [`::ffff:${SENDER}`, undefined, SENDER],
  ['::ffff:127.0.0.1', SENDER, SENDER],
  ['::1', `${SENDER},172.31.0.1 , fd00::1`, SENDER],
  ['fe80::1%eth0', `${SENDER}:51234`, SENDER],
  ['192.0.2.7', '::ffff:cb00:7109', SENDER],
  ['192.0.2.8', SENDER, '192.0.2.8'],
  ['127.0.0.1', '[2001:DB8::1]:443', '2001:db8:0:0'],
  ['127.0.0.1', '2001:0db8:0000:0007:1:2:3:4', '2001:db8:0:7'],
  ['127.0.0.1', `${SENDER}, unknown`, 'unreadable'],
  ['127.0.0.1', `${SENDER}, 0x7f.1`, 'unreadable'],
  [undefined, SENDER, 'unreadable'],
  ['192.168.1.20', '', null],
  ['127.0.0.1', '10.1.2.3', null],
])('the peer %s, forwarding for %j, is the sender %s', (remoteAddress, forwardedFor, sender) => {
  const request = { socket: { remoteAddress }, headers: { 'x-forwarded-for': forwardedFor } };
  expect(senderFinder(['192.0.2.7'])(request)).toBe(sender);
});
