import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import type { Basics } from './basics';
import { dataStatus } from './data-status';
import { keepMap, keepOutlook, keepValue } from './unchanged';
import { BEACHES } from '@/config/beaches';
import type { Reading, SeenNearby } from '@/config/model';
import { SYNC_RULES } from '@/config/rules';
import type { DataStatus } from '@/utils/reading/data-status';
import { applyReports, outlooksFor } from '@/utils/reading/outlook';
import { seenNearbyFor } from '@/utils/reading/seen-nearby';
import { marksLeftBy, type StandingReport, standingReports } from '@/utils/reports/standing-reports';

/** What every screen and the notification show. Each part stays the same object until it changes. */
export interface Readings {
  now: Date;
  outlooks: ReadonlyMap<string, Reading[]>;
  seenNearby: ReadonlyMap<string, SeenNearby>;
  standing: readonly StandingReport[];
  status: DataStatus;
}

export interface ReadingsSource {
  get(): Readings;
  subscribe(listener: () => void): () => void;
  /** Makes every reading and age catch up with the time. */
  tick(): void;
}

/** Runs `work` only when one of the inputs is another object than the last time. */
function remembered<T>(): (inputs: unknown[], work: (before: T | undefined) => T) => T {
  let last: { inputs: unknown[]; result: T } | undefined;
  return (inputs, work) => {
    if (!last || !shallow(last.inputs, inputs)) last = { inputs, result: work(last?.result) };
    return last.result;
  };
}

export function createReadings(basics: Basics): ReadingsSource {
  const { stores, clock, attempts } = basics;
  const ticks = createStore(() => 0);
  const sources = [stores.forecast, stores.reports, stores.outbox, stores.clock, attempts, ticks];
  const step = {
    all: remembered<Readings>(),
    standing: remembered<Readings['standing']>(),
    scored: remembered<Readings['outlooks']>(),
    outlooks: remembered<Readings['outlooks']>(),
    seenNearby: remembered<Readings['seenNearby']>(),
  };
  let now = clock.now();

  function derive(before: Readings | undefined): Readings {
    // Time stands still between ticks, so that a new input redraws only what it changes.
    if (Math.abs(clock.now().getTime() - now.getTime()) > SYNC_RULES.tickMs) now = clock.now();
    const { held } = stores.forecast.getState();
    const { feed, lists, recent } = stores.reports.getState();
    const { own } = stores.outbox.getState();
    const { correctionMs } = stores.clock.getState();

    const standing = step.standing([feed, lists, own, correctionMs, now], (last) =>
      keepValue(last, standingReports({ feed, lists, own, correctionMs }, now)),
    );
    const scored = step.scored([held, now], (last) =>
      keepMap(
        last,
        outlooksFor(BEACHES, { days: [], sightings: [], ...held, reports: [] }, now),
        keepOutlook,
      ),
    );
    const outlooks = step.outlooks([scored, standing, now], (last) => {
      const counted = standing.filter(({ counts }) => counts);
      return keepMap(last, applyReports(new Map(scored), counted, now), keepOutlook);
    });
    const seenNearby = step.seenNearby([recent, standing, now], (last) => {
      const marks = [...(recent?.marks ?? []), ...marksLeftBy(standing, now)];
      return keepMap(last, seenNearbyFor(BEACHES, marks, now), keepValue);
    });
    const status = keepValue(before?.status, dataStatus(basics, now, new Date(now.getTime() - correctionMs)));

    const next = { now, outlooks, seenNearby, standing, status };
    return before && shallow(before, next) ? before : next;
  }

  return {
    get: () =>
      step.all(
        sources.map((source) => source.getState()),
        derive,
      ),
    subscribe(listener) {
      const stops = sources.map((source) => source.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
    tick() {
      now = clock.now();
      ticks.setState((count) => count + 1);
    },
  };
}
