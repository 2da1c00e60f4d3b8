import { MINUTE_MS } from '../../config/durations.ts';
import type {
  JellyfishWarningType,
  Level,
  Reading,
  ReasonParams,
  Report,
  ReportType,
  WarningType,
} from '../../config/model.ts';
import { REPORT_RULES } from '../../config/rules.ts';
import { ageMs, isFresh } from '../time/age.ts';

const ONE_STEP_LOWER: Partial<Record<Level, Level>> = { ELEVATED: 'WATCH', WATCH: 'LOW' };

export function isWarning(type: ReportType): type is WarningType {
  const kind = REPORT_RULES.kindOf[type];
  return kind === 'redFlag' || kind === 'jellyfish';
}

export function tellsOfJellyfish(report: Report): report is Report & { type: JellyfishWarningType } {
  return REPORT_RULES.kindOf[report.type] === 'jellyfish';
}

/** Recent enough to count. Of the reports whose age is unknown, only warnings are. */
export function isActive({ type, createdAt }: Report, now: Date): boolean {
  const { countsForMs } = REPORT_RULES;
  return isWarning(type) ? ageMs(createdAt, now) <= countsForMs : isFresh(createdAt, countsForMs, now);
}

/** Each id once, newest first. */
export function distinctNewestFirst<R extends Report>(reports: readonly R[]): R[] {
  return [...new Map(reports.map((report) => [report.id, report])).values()].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt) || (first.id < second.id ? -1 : 1),
  );
}

/** The active reports, by beach id, newest first. */
export function activeReportsByBeach(reports: readonly Report[], now: Date): Map<string, Report[]> {
  const active = reports.filter((report) => isActive(report, now));
  const byBeach = new Map<string, Report[]>();
  for (const report of distinctNewestFirst(active)) {
    const atBeach = byBeach.get(report.beachId);
    if (atBeach) atBeach.push(report);
    else byBeach.set(report.beachId, [report]);
  }
  return byBeach;
}

/** Today's reading as its beach's active reports change it. The score stays the forecast's. */
export function withReports(reading: Reading, active: readonly Report[], now: Date): Reading {
  const minutesAgo = ({ createdAt }: Report): number => Math.floor(ageMs(createdAt, now) / MINUTE_MS);
  function overridden(level: Level, params: ReasonParams['REPORT']): Reading {
    return { ...reading, level, reasons: [{ kind: 'REPORT', points: 0, params }, ...reading.reasons] };
  }

  const redFlag = active.find((report) => report.type === 'FLAG_RED');
  const seen = active.find(tellsOfJellyfish);
  const jellyfish = seen && { type: seen.type, minutesAgo: minutesAgo(seen) };
  const effect = reading.level === 'ELEVATED' ? 'KEPT' : 'RAISED';
  if (redFlag) {
    const flag = { type: 'FLAG_RED', minutesAgo: minutesAgo(redFlag), effect } as const;
    return overridden('ELEVATED', jellyfish ? { ...flag, jellyfish } : flag);
  }
  if (jellyfish) return overridden('ELEVATED', { ...jellyfish, effect });

  const allClears = active.filter((report) => report.type === 'NO_JELLYFISH');
  const lower = ONE_STEP_LOWER[reading.level];
  if (!lower || allClears.length < REPORT_RULES.allClearsToLower) return reading;
  return overridden(lower, {
    type: 'NO_JELLYFISH',
    minutesAgo: minutesAgo(allClears[0]!),
    effect: 'LOWERED',
  });
}
