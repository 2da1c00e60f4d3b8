import * as fc from 'fast-check';

import { stories } from './steps.ts';
import { play } from './story.ts';

const { SIMULATION_SEED = 20260810, SIMULATION_RUNS = 30 } = process.env;

test('three phones stay truthful through sends, undos, restarts, bad networks, wrong clocks and time', () =>
  fc.assert(fc.asyncProperty(stories, play), {
    seed: Number(SIMULATION_SEED),
    numRuns: Number(SIMULATION_RUNS),
  }));
