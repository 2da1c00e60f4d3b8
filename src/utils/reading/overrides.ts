import { MINUTE_MS } from '../../config/durations.ts';
import type {
  IsoTime,
  Level,
  Reading,
  ReasonParams,
  Report,
  ReportType,
  WarningType,
} from '../../config/model.ts';
import { REPORT_RULES } from '../../config/rules.ts';
import { ageMs } from '../time/age.ts';

const ONE_STEP_LOWER: Partial<Record<Level, Level>> = { ELEVATED: 'WATCH', WATCH: 'LOW' };

export function isWarning(type: ReportType): type is WarningType {
  return REPORT_RULES.warningTypes.includes(type);
}

/** Each id once, newest first. */
export function distinctNewestFirst<R extends Report>(reports: readonly R[]): R[] {
  return [...new Map(reports.map((report) => [report.id, report])).values()].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt) || (first.id < second.id ? -1 : 1),
  );
}

/** The reports that are recent enough to count, by beach id, newest first. */
export function activeReportsByBeach(reports: readonly Report[], now: Date): Map<string, Report[]> {
  const active = reports.filter((report) => ageMs(report.createdAt, now) <= REPORT_RULES.countsForMs);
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
  function overridden(
    level: Level,
    since: IsoTime,
    told: Omit<ReasonParams['REPORT'], 'minutesAgo'>,
  ): Reading {
    const params = { ...told, minutesAgo: Math.floor(ageMs(since, now) / MINUTE_MS) };
    return { ...reading, level, reasons: [{ kind: 'REPORT', points: 0, params }, ...reading.reasons] };
  }

  for (const { type, createdAt } of active) {
    if (!isWarning(type)) continue;
    return overridden('ELEVATED', createdAt, {
      type,
      effect: reading.level === 'ELEVATED' ? 'KEPT' : 'RAISED',
    });
  }

  const allClears = active.filter((report) => report.type === 'NO_JELLYFISH');
  const lower = ONE_STEP_LOWER[reading.level];
  if (!lower || allClears.length < REPORT_RULES.allClearsToLower) return reading;
  return overridden(lower, allClears[0]!.createdAt, { type: 'NO_JELLYFISH', effect: 'LOWERED' });
}
