import { fiveDays, weather } from '../../../tests/support/builders.ts';
import { mergeReply } from './merge-reply.ts';

const TODAY = '2026-08-10';
const AT = `${TODAY}T06:00:00.000Z`;
const sources = (fetchedAt) =>
  Object.fromEntries(
    ['wind', 'waves', 'sightings'].map((source) => [source, { fetchedAt, stale: !fetchedAt }]),
  );
const held = {
  days: fiveDays('c', TODAY, weather(14, 90, 1, 90), AT),
  sightings: [{ id: '1' }],
  sources: sources(AT),
  sample: false,
};
const empty = { days: [], sightings: [], sources: sources(null), sample: false };

test('a server that has lost its data leaves the phone’s to age, marked stale', () => {
  expect(mergeReply(held, empty, TODAY)).toMatchObject({
    days: held.days,
    sightings: held.sightings,
    sources: { sightings: { fetchedAt: AT, stale: true } },
  });
});

test('an empty list of sightings that did load replaces the old one', () => {
  expect(mergeReply(held, { ...empty, sources: sources(AT) }, TODAY).sightings).toEqual([]);
});

test('sample data never outlives a live reply', () => {
  expect(mergeReply({ ...held, sample: true }, empty, TODAY)).toEqual(empty);
});
