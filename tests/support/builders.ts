import { addDays } from '../../src/utils/time/calendar.ts';
import { KM_PER_DEGREE } from '../../src/utils/geo/distance.ts';

export const minutesBefore = (now, minutes) => new Date(now.getTime() - minutes * 60_000).toISOString();

export const northOf = ({ lat, lon }, km) => ({ lat: lat + km / KM_PER_DEGREE, lon });

export const weather = (windKmh, windFromDeg, waveM, waveFromDeg) => ({
  windSpeedMaxKmh: windKmh,
  windDirDominantDeg: windFromDeg,
  waveHeightMaxM: waveM,
  waveDirDominantDeg: waveFromDeg,
});

/** Five days of the same weather for one cell, as a provider fetch gives. */
export const fiveDays = (cellId, firstDate, values, fetchedAt) =>
  [0, 1, 2, 3, 4].map((ahead) => ({ cellId, date: addDays(firstDate, ahead), ...values, fetchedAt }));

/** A report may be anywhere in the suite, so ids count up across it. */
let reportCount = 0;
export const report = (beachId, type, createdAt) => ({
  id: `report-${++reportCount}`,
  beachId,
  type,
  createdAt,
});
