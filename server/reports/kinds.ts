import { REPORT_TYPES, type ReportKind, type ReportType } from '../../src/config/model.ts';
import { REPORT_RULES } from '../../src/config/rules.ts';

export function typesOf(...kinds: ReportKind[]): ReportType[] {
  return REPORT_TYPES.filter((type) => kinds.includes(REPORT_RULES.kindOf[type]));
}

/** The SQL condition for a report of this kind. */
export function isKind(kind: ReportKind): string {
  return `type IN ('${typesOf(kind).join(`', '`)}')`;
}
