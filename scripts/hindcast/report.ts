import type { Level } from '../../src/config/model.ts';
import { readBeachDays, type BeachDay } from './observations.ts';
import { aligned, figure, NO_SUCH_DAY, percent } from './print.ts';
import { replay, withMarks, type ReplayedDay } from './replay.ts';
import {
  areaUnderCurve,
  choicesOf,
  outcomesOf,
  presentShare,
  shareTrue,
  type Choice,
  type Presence,
} from './skill.ts';

const PRESENCE = {
  Pelagia: (day) => day.pelagia,
  'Any species': (day) => day.anySpecies,
  None: () => false,
} satisfies Record<string, Presence>;

type Kind = keyof typeof PRESENCE;
/** The season replayed once for each seed, with that share of jellyfish days reported. */
type Sampler = (share: number) => ReplayedDay[][];

const SCORE_TRIALS: [sightings: Kind, predicting: Kind][] = [
  ['Pelagia', 'Pelagia'],
  ['Any species', 'Any species'],
  ['Any species', 'Pelagia'],
  ['None', 'Pelagia'],
  ['None', 'Any species'],
];

type MarkTrial = [share: number, predicting: Kind];

const SEEN_NEARBY_TRIALS: MarkTrial[] = [
  [0, 'Any species'],
  [0.1, 'Any species'],
  [0.3, 'Any species'],
  [1, 'Any species'],
  [0.3, 'Pelagia'],
];

const LOWER_NEARBY_TRIALS: MarkTrial[] = [
  [0.3, 'Any species'],
  [0.3, 'Pelagia'],
];

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);
const SCORED_LEVELS: Level[] = ['LOW', 'WATCH', 'ELEVATED'];
const PICKS: (keyof Choice)[] = ['stay', 'nearestLow', 'offered'];

function scoreRow(days: readonly BeachDay[], sightings: Kind, predicting: Kind): string[] {
  const outcomes = outcomesOf(replay(days, PRESENCE[sightings]), PRESENCE[predicting]);
  const rates = SCORED_LEVELS.map((level) => outcomes.filter((outcome) => outcome.level === level)).map(
    (atLevel) =>
      atLevel.length > 0 ? `${percent([presentShare(atLevel)])} of ${atLevel.length}` : NO_SUCH_DAY,
  );
  return [sightings, predicting, figure([areaUnderCurve(outcomes)], 3), ...rates];
}

function seenNearbyRow(samplesAt: Sampler, [share, predicting]: MarkTrial): string[] {
  const samples = samplesAt(share).map((replayed) => outcomesOf(replayed, PRESENCE[predicting]));
  const lowDays = samples.map((outcomes) => outcomes.filter(({ level }) => level === 'LOW'));
  const rateWhen = (marked: boolean) =>
    percent(lowDays.map((low) => presentShare(low.filter((outcome) => outcome.marked === marked))));
  return [
    `${100 * share}%`,
    predicting,
    figure(samples.map(areaUnderCurve), 3),
    rateWhen(true),
    rateWhen(false),
  ];
}

function lowerNearbyRow(samplesAt: Sampler, [share, predicting]: MarkTrial): string[] {
  const samples = samplesAt(share).map((replayed) => choicesOf(replayed, PRESENCE[predicting]));
  const counts = samples.map((choices) => choices.length);
  const rates = PICKS.map((pick) =>
    percent(samples.map((choices) => shareTrue(choices.map((choice) => choice[pick])))),
  );
  return [`${100 * share}%`, predicting, figure(counts, 0), ...rates];
}

export function hindcastReport(folder: string): string {
  const days = readBeachDays(folder);
  const scored = days.filter((day) => day.weather);
  if (scored.length === 0) {
    throw new Error(
      'No beach-day can be scored: none has a bearing, lies near the station and has wind that day.',
    );
  }
  const weatherAlone = replay(days, PRESENCE.None);
  const samplesAt: Sampler = (share) => SEEDS.map((seed) => withMarks(weatherAlone, days, { share, seed }));

  return [
    `${scored.length} beach-days, ${scored.filter(PRESENCE.Pelagia).length} with Pelagia.\n` +
      'Under each level: how often jellyfish were present, of the beach-days at that level. An AUC of 0.5 is chance.',
    aligned([
      ['Sightings fed in', 'Predicting', 'AUC', 'Low', 'Watch', 'Elevated'],
      ...SCORE_TRIALS.map((trial) => scoreRow(days, ...trial)),
    ]),
    'Seen nearby, with no sightings and a random share of the beach-days with any jellyfish taken as reported.\n' +
      `The AUC ranks by days with a mark, then by score. Figures are the mean ± standard deviation of ${SEEDS.length} seeds.`,
    aligned([
      ['Reported', 'Predicting', 'AUC', 'Low, mark nearby', 'Low, no mark'],
      ...SEEN_NEARBY_TRIALS.map((trial) => seenNearbyRow(samplesAt, trial)),
    ]),
    'Lower nearby: how often each choice met jellyfish, on the beach-days on which an observed Low beach was offered.',
    aligned([
      ['Reported', 'Predicting', 'Beach-days', 'Staying', 'Nearest Low', 'Nearest Low, no mark'],
      ...LOWER_NEARBY_TRIALS.map((trial) => lowerNearbyRow(samplesAt, trial)),
    ]),
  ].join('\n\n');
}
