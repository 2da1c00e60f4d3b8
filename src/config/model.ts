/** A calendar date, `YYYY-MM-DD`. */
export type IsoDate = string;
/** An instant in UTC, as `Date.prototype.toISOString` writes it. */
export type IsoTime = string;

export const LANGUAGES = ['en', 'de', 'es', 'ca'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LanguageChoice = Language | 'system';

export const COASTS = ['NORTH', 'NORTH_EAST', 'EAST', 'SOUTH', 'SOUTH_WEST', 'WEST', 'PALMA_BAY'] as const;
export type Coast = (typeof COASTS)[number];

export const LEVELS = ['LOW', 'WATCH', 'ELEVATED', 'NONE'] as const;
export type Level = (typeof LEVELS)[number];

export const REPORT_TYPES = [
  'FLAG_GREEN',
  'FLAG_YELLOW',
  'FLAG_RED',
  'FLAG_JELLYFISH',
  'JELLYFISH_SEEN',
  'NO_JELLYFISH',
] as const;
export type ReportType = (typeof REPORT_TYPES)[number];
export type ReportKind = 'redFlag' | 'jellyfish' | 'allClear' | 'otherFlag';
export type JellyfishWarningType = 'FLAG_JELLYFISH' | 'JELLYFISH_SEEN';
export type WarningType = 'FLAG_RED' | JellyfishWarningType;

export const SOURCES = ['wind', 'waves', 'sightings'] as const;
export type Source = (typeof SOURCES)[number];

export interface Point {
  lat: number;
  lon: number;
}

export interface Beach extends Point {
  id: string;
  name: string;
  localNames: Partial<Record<Language, string>>;
  coast: Coast;
  /** The bearing from the beach out to sea. */
  facingDeg: number;
  radiusM: number;
  cellId: string;
  municipality: string;
  aliases: string[];
  /** A long beach's waterline, from one end to the other. */
  shore?: Point[];
  surface?: Surface;
  lengthM?: number;
  access?: 'EASY' | 'HARD';
}

export const SURFACES = ['SAND', 'PEBBLES', 'ROCK', 'MIXED'] as const;
export type Surface = (typeof SURFACES)[number];

/** The point in open water whose weather stands for the beaches that name it. */
export interface Cell extends Point {
  id: string;
}

/** Both directions are where the wind or the waves come from. */
export interface ForecastDay {
  cellId: string;
  date: IsoDate;
  windSpeedMaxKmh: number;
  windDirDominantDeg: number;
  waveHeightMaxM: number;
  waveDirDominantDeg: number;
  /** The older of the wind and wave fetches from the provider. */
  fetchedAt: IsoTime;
}

export interface Sighting extends Point {
  id: string;
  observedOn: IsoDate;
  /** The scientific name, which may be a genus or a subspecies. */
  taxon: string;
  verified: boolean;
}

export interface Report {
  id: string;
  beachId: string;
  type: ReportType;
  createdAt: IsoTime;
}

/** All that is kept of a jellyfish report after the report itself: its beach and its date on the island. */
export interface Mark {
  beachId: string;
  date: IsoDate;
}

/** The past week's marks around one beach. The last three fields describe the newest of them. */
export interface SeenNearby {
  days: number;
  beachId: string;
  km: number;
  daysAgo: number;
}

export interface SourceStatus {
  fetchedAt: IsoTime | null;
  stale: boolean;
}

export interface NamedSighting {
  taxon: string;
  km: number;
  daysAgo: number;
}

export interface ReasonParams {
  WIND_ONSHORE: { speedKmh: number; fromDeg: number; offAxisDeg: number };
  SWELL_SHOREWARD: { heightM: number; fromDeg: number };
  SEASON: { month: number; peak: boolean };
  /** Describes the strongest sighting; `daysAgo` is its real age today, whichever day is being read. */
  SIGHTING: NamedSighting & {
    others: number;
    /** The one of those others that stings worst, if it stings worse than the strongest. */
    worse?: NamedSighting;
  };
  /** Describes the newest red flag, or else the newest of the reports that decide the level. */
  REPORT: {
    type: WarningType | 'NO_JELLYFISH';
    minutesAgo: number;
    effect: 'RAISED' | 'KEPT' | 'LOWERED';
    /** The newest jellyfish warning that stands beside a red flag. */
    jellyfish?: { type: JellyfishWarningType; minutesAgo: number };
  };
}

export type ReasonKind = keyof ReasonParams;
export type Reason<Kind extends ReasonKind = ReasonKind> = {
  [K in Kind]: { kind: K; points: number; params: ReasonParams[K] };
}[Kind];

export interface Reading {
  beachId: string;
  date: IsoDate;
  level: Level;
  /** The forecast's score, which reports never change. Null without a usable forecast. */
  score: number | null;
  reasons: Reason[];
  computedAt: IsoTime;
  /** The age of the day's forecast row, even one too old to use. Null with no row. */
  sourceAgeHours: number | null;
  /** That row's `fetchedAt`: the time that "Reading dated" shows. */
  datedAt: IsoTime | null;
}

export interface FetchedReports {
  reports: Report[];
  /** When they were asked for, by the phone's own time. Null when that tells nothing of their age. */
  checkedAt: IsoTime | null;
}
