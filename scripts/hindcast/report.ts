import type { Level } from '../../src/config/model.ts';
import { readBeachDays } from './observations.ts';
import { areaUnderCurve, outcomesFor, type Outcome, type Presence } from './skill.ts';

const PRESENCE = {
  Pelagia: (day) => day.pelagia,
  'Any species': (day) => day.anySpecies,
  None: () => false,
} satisfies Record<string, Presence>;

const TRIALS: [sightings: keyof typeof PRESENCE, predicting: keyof typeof PRESENCE][] = [
  ['Pelagia', 'Pelagia'],
  ['Any species', 'Any species'],
  ['Any species', 'Pelagia'],
  ['None', 'Pelagia'],
];

const HEADINGS = ['Sightings fed in', 'Predicting', 'AUC', 'Low', 'Watch', 'Elevated'];
const SCORED_LEVELS: Level[] = ['LOW', 'WATCH', 'ELEVATED'];

function rateAt(level: Level, outcomes: readonly Outcome[]): string {
  const atLevel = outcomes.filter((outcome) => outcome.level === level);
  if (atLevel.length === 0) return 'no such day';
  const share = atLevel.filter((outcome) => outcome.present).length / atLevel.length;
  return `${(100 * share).toFixed(1)}% of ${atLevel.length}`;
}

export function hindcastReport(folder: string): string {
  const days = readBeachDays(folder);
  const scored = days.filter((day) => day.weather);
  if (scored.length === 0) {
    throw new Error(
      'No beach-day can be scored: none has a bearing, lies near the station and has wind that day.',
    );
  }

  const rows = TRIALS.map(([sightings, predicting]) => {
    const outcomes = outcomesFor(days, PRESENCE[sightings], PRESENCE[predicting]);
    const auc = areaUnderCurve(outcomes);
    const rates = SCORED_LEVELS.map((level) => rateAt(level, outcomes));
    return [sightings, predicting, Number.isNaN(auc) ? 'none' : auc.toFixed(3), ...rates];
  });
  const table = [HEADINGS, ...rows];
  const widthOf = (column: number) => Math.max(...table.map((row) => row[column]!.length));

  return [
    `${scored.length} beach-days, ${scored.filter(PRESENCE.Pelagia).length} with Pelagia.`,
    'Under each level: how often jellyfish were present, of the beach-days at that level. An AUC of 0.5 is chance.',
    '',
    ...table.map((row) =>
      row
        .map((cell, column) => cell.padEnd(widthOf(column)))
        .join('  ')
        .trimEnd(),
    ),
  ].join('\n');
}
