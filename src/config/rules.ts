import { HOUR_MS, MINUTE_MS, SECOND_MS } from './durations.ts';
import type { ReportKind, ReportType } from './model.ts';

/** Every weight and threshold of the score. The "How this is worked out" page reads this table too. */
export const SCORE_RULES = {
  wind: { withinDeg: 60, pointsPerKmh: 1.5, maxPoints: 35 },
  swell: { withinDeg: 60, pointsPerM: 15, maxPoints: 20 },
  season: {
    peak: { months: [6, 7, 8, 9] as readonly number[], points: 20 },
    edge: { months: [5, 10] as readonly number[], points: 10 },
  },
  sighting: { withinKm: 15, withinDays: 7, basePoints: 25, lossPerKm: 2, lossPerDay: 2, maxPoints: 30 },
  maxScore: 100,
  watchFrom: 30,
  elevatedFrom: 60,
} as const;

export const FORECAST_RULES = {
  daysAhead: 3,
  maxAgeMs: 24 * HOUR_MS,
  refreshEveryMs: 3 * HOUR_MS,
  staleAfterMs: 6 * HOUR_MS,
} as const;

export const REPORT_RULES = {
  kindOf: {
    FLAG_RED: 'redFlag',
    FLAG_JELLYFISH: 'jellyfish',
    JELLYFISH_SEEN: 'jellyfish',
    NO_JELLYFISH: 'allClear',
    FLAG_GREEN: 'otherFlag',
    FLAG_YELLOW: 'otherFlag',
  } satisfies Record<ReportType, ReportKind>,
  /** The feed holds this many per beach of each kind that can decide a level. */
  fedPerKind: 2,
  countsForMs: 3 * HOUR_MS,
  allClearsToLower: 2,
  keptForMs: 48 * HOUR_MS,
  listedPerBeach: 10,
  undoWindowMs: 10 * MINUTE_MS,
  guardMs: 30 * MINUTE_MS,
  queuedForMs: 2 * HOUR_MS,
  /** A queued report's age is sent in coarse steps, so that it cannot fingerprint a phone. */
  ageStepMinutes: 5,
  rangeM: 500,
  fixMaxAgeMs: 2 * MINUTE_MS,
  fixMaxErrorM: 500,
  feedRefreshEveryMs: 5 * MINUTE_MS,
  feedCachedForMs: 30 * SECOND_MS,
  feedTrustedForMs: 15 * MINUTE_MS,
} as const;

export const SEEN_NEARBY_RULES = { withinKm: 3, withinDays: 7 } as const;

export const LOWER_NEARBY_RULES = { withinKm: 25, offers: 3, clearOfRedFlagKm: 3 } as const;

/** Clocks that differ by no more than this count as agreeing. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

export const SYNC_RULES = {
  /** Divides a minute, so that a tick falls on the island's midnight. */
  tickMs: 15 * SECOND_MS,
  retryFailedMs: 30 * SECOND_MS,
  retryMissingMs: 5 * MINUTE_MS,
} as const;

export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

export const NEARBY_COUNT = 20;

export const RATING_RULES = { usefulDaysToAsk: 4, usefulDaysKept: 10 } as const;
