import * as fc from 'fast-check';

import { openDatabase } from '../../server/database.ts';
import { ReportStore } from '../../server/reports/report-store.ts';
import { MINUTE_MS } from '../../src/config/durations.ts';
import { newReport, SECRET } from '../support/api-client.ts';
import { minutesBefore } from '../support/builders.ts';
import { scenario, START } from '../support/scenario.ts';

const SIX_THEN_REFUSED = [...Array(6).fill(201), 429];

test('a flood gets 429 at that beach only', async () => {
  const { api } = await scenario();
  const flood = await Promise.all(
    Array.from({ length: 40 }, () => api.post(newReport({ type: 'NO_JELLYFISH' }))),
  );
  expect(flood.map(({ status }) => status).sort()).toEqual([...Array(6).fill(201), ...Array(34).fill(429)]);
  expect(await api.postMany(1, { type: 'NO_JELLYFISH', beachId: 'cala-millor' })).toEqual([201]);
});

test('red flags, jellyfish warnings and the rest each have a budget of their own', async () => {
  const { api } = await scenario();
  for (const type of ['NO_JELLYFISH', 'JELLYFISH_SEEN', 'FLAG_RED']) {
    expect(await api.postMany(7, { type })).toEqual(SIX_THEN_REFUSED);
  }
  for (const type of ['FLAG_GREEN', 'FLAG_YELLOW', 'FLAG_JELLYFISH']) {
    expect(await api.postMany(1, { type })).toEqual([429]);
  }
});

test('the limit runs from receipt, so dating reports back does not get round it', async () => {
  const { api, advance } = await scenario();
  await api.postMany(6, { ageMinutes: 120 });
  advance(10 * MINUTE_MS - 1);
  expect(await api.postMany(1)).toEqual([429]);
  advance(1);
  expect(await api.postMany(7)).toEqual(SIX_THEN_REFUSED);
});

async function spendRefuseAndUndo({ api, advance }, type) {
  const flood = Array.from({ length: 6 }, () => newReport({ type, ageMinutes: 120 }));
  for (const report of flood) await api.post(report);
  advance(MINUTE_MS);
  expect(await api.postMany(1, { type })).toEqual([429]);
  const statuses = [];
  for (const { id } of flood) statuses.push((await api.undo(id)).status);
  return statuses;
}

test.each([
  ['JELLYFISH_SEEN', [{ beachId: 'es-trenc', date: '2026-08-10' }]],
  ['FLAG_RED', []],
])('spending the budget and undoing it all cannot silence a refused %s', async (type, marks) => {
  const world = await scenario({ start: '2026-08-09T23:00:00Z' });
  expect(await spendRefuseAndUndo(world, type)).toEqual([204, 204, 204, 204, 204, 410]);
  expect(await world.api.feed()).toMatchObject([{ type, createdAt: '2026-08-09T23:01:00.000Z' }]);
  expect(await world.api.marks()).toEqual(marks);
  expect((await world.levels())[0]).toBe('ELEVATED');
});

test('a refused all-clear makes nothing final', async () => {
  expect(await spendRefuseAndUndo(await scenario(), 'NO_JELLYFISH')).toEqual(Array(6).fill(204));
});

test('a refused warning never makes the stored one older', async () => {
  const { api } = await scenario();
  await api.postMany(6);
  const before = await api.feed();
  expect(await api.postMany(1, { ageMinutes: 60 })).toEqual([429]);
  expect(await api.feed()).toEqual(before);
});

test('whatever a rival sends and undoes around a warning, one of its kind and no older stands', async () => {
  const warning = fc.record({
    type: fc.constantFrom('FLAG_RED', 'FLAG_JELLYFISH', 'JELLYFISH_SEEN'),
    ageMinutes: fc.nat(24).map((steps) => steps * 5),
  });
  const rivals = fc.array(warning, { maxLength: 25, size: 'max' });
  let refusals = 0;

  const stands = (before, honest, after) => {
    const store = new ReportStore(openDatabase(':memory:'));
    const reports = [...before, honest, ...after].map(newReport);
    const timeOf = (index) => new Date(Date.parse(START) + index * 10_000);
    const results = reports.map((report, index) => store.add(report, timeOf(index)));
    if (!results[before.length]) refusals++;
    const end = timeOf(reports.length);
    for (const { id } of reports.toSpliced(before.length, 1)) store.undo(id, SECRET, end);

    const madeAt = minutesBefore(timeOf(before.length), honest.ageMinutes);
    const sameKind = ({ type }) => (type === 'FLAG_RED') === (honest.type === 'FLAG_RED');
    return store.active(end).some((report) => sameKind(report) && report.createdAt >= madeAt);
  };
  await fc.assert(fc.property(rivals, warning, rivals, stands), { seed: 1, numRuns: 60 });
  expect(refusals).toBeGreaterThan(10);
});
