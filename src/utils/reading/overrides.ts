import { MINUTE_MS } from '../../config/durations.ts';
import type { Level, Reading, ReasonParams, Report, ReportType } from '../../config/model.ts';
import { REPORT_RULES } from '../../config/rules.ts';
import { ageMs } from '../age.ts';

const ONE_STEP_LOWER: Partial<Record<Level, Level>> = { ELEVATED: 'WATCH', WATCH: 'LOW' };

export function isWarning(type: ReportType): boolean {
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
    newest: Report,
    count: number,
    effect: ReasonParams['REPORT']['effect'],
  ): Reading {
    const minutesAgo = Math.floor(ageMs(newest.createdAt, now) / MINUTE_MS);
    const params = { type: newest.type, minutesAgo, count, effect };
    return { ...reading, level, reasons: [{ kind: 'REPORT', points: 0, params }, ...reading.reasons] };
  }

  const warnings = active.filter((report) => isWarning(report.type));
  if (warnings[0]) {
    return overridden(
      'ELEVATED',
      warnings[0],
      warnings.length,
      reading.level === 'ELEVATED' ? 'KEPT' : 'RAISED',
    );
  }

  const allClears = active.filter((report) => report.type === 'NO_JELLYFISH');
  const lower = ONE_STEP_LOWER[reading.level];
  if (lower && allClears[0] && allClears.length >= REPORT_RULES.allClearsToLower) {
    return overridden(lower, allClears[0], allClears.length, 'LOWERED');
  }
  return reading;
}
