import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

import { BEACHES } from '../../src/config/beaches.ts';
import { scenario } from '../support/scenario.ts';

const FILE = join(process.env.REFERENCE_DATA, 'hindcast', 'wind-and-waves.csv');
const DAYS = new Map(parse(readFileSync(FILE), { columns: true, cast: true }).map((day) => [day.date, day]));

function measuredWeather(_cell, date) {
  const day = DAYS.get(date);
  return {
    windKmh: day?.wind_max_kmh ?? null,
    windFromDeg: day?.wind_from_deg ?? null,
    waveM: day?.wave_max_m ?? null,
    waveFromDeg: day?.wave_from_deg ?? null,
  };
}

/** The score worked out afresh from the measurements, sharing no code with the product. */
function expectedScore(day, facingDeg) {
  if (!day) return null;
  const offAxis = (fromDeg) => Math.abs(((fromDeg - facingDeg + 540) % 360) - 180);
  const windDeg = offAxis(day.wind_from_deg);
  const wind = windDeg < 60 ? Math.min(35, day.wind_max_kmh * 1.5 * Math.cos((windDeg * Math.PI) / 180)) : 0;
  const swell = offAxis(day.wave_from_deg) <= 60 ? Math.min(20, day.wave_max_m * 15) : 0;
  const season = [0, 0, 0, 0, 10, 20, 20, 20, 20, 10, 0, 0][Number(day.date.slice(5, 7)) - 1];
  return Math.floor(wind + swell + season + 1e-9);
}

test('86 measured days pass through provider, server and core to the right score at all 231 beaches', async () => {
  const { api, server, advance, now } = await scenario({
    start: '2018-01-01T10:00Z',
    weather: measuredWeather,
  });
  const counts = { LOW: 0, WATCH: 0, ELEVATED: 0, NONE: 0 };

  for (const date of DAYS.keys()) {
    advance(Date.parse(`${date}T10:00Z`) - now().getTime());
    await server.tick();
    const outlooks = await api.outlooks(now());
    const wrong = BEACHES.filter(({ id, facingDeg }) =>
      outlooks.get(id).some((reading) => reading.score !== expectedScore(DAYS.get(reading.date), facingDeg)),
    );
    expect(wrong).toEqual([]);
    for (const [today] of outlooks.values()) counts[today.level]++;
  }

  const total = 86 * 231;
  expect(counts.LOW + counts.WATCH + counts.ELEVATED).toBe(total);
  const shares = Object.entries(counts).map(
    ([level, n]) => `${level} ${n} (${((100 * n) / total).toFixed(1)}%)`,
  );
  process.stderr.write(`Levels over ${total} beach-days: ${shares.join(', ')}\n`);
});
