import { sampleSightings, sampleWeather } from '../../server/stand-ins/sample-data.ts';
import { DAY_MS } from '../../src/config/durations.ts';
import { scenario } from '../support/scenario.ts';

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

test.each(MONTHS)('the sample data shows all three levels on every day of month %s', async (month) => {
  const { api, server, advance, now } = await scenario({
    start: `2027-${month}-01T10:00:00Z`,
    weather: sampleWeather,
    sightings: sampleSightings,
  });
  for (let day = 0; day < 31; day++) {
    const today = [...(await api.outlooks(now())).values()].map(([reading]) => reading.level);
    expect([...new Set(today)].sort()).toEqual(['ELEVATED', 'LOW', 'WATCH']);
    advance(DAY_MS);
    await server.refresh();
  }
});
