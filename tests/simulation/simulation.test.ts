import * as fc from 'fast-check';

import { stories } from './steps.ts';
import { play } from './story.ts';

const seed = Number(process.env.SIMULATION_SEED ?? 20260810);
const numRuns = Number(process.env.SIMULATION_RUNS ?? 30);

test('three phones stay truthful through sends, undos, restarts, bad networks, wrong clocks and time', () =>
  fc.assert(fc.asyncProperty(stories, play), {
    seed,
    numRuns,
  }));
