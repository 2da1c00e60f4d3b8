import { HOUR_MS, MINUTE_MS } from '../../config/durations.ts';
import { REPORT_RULES } from '../../config/rules.ts';
import type { Words } from '../text/words.ts';
import type { OwnReportStatus } from './own-report-states.ts';

const LIMITS = { hours: REPORT_RULES.queuedForMs / HOUR_MS, minutes: REPORT_RULES.undoWindowMs / MINUTE_MS };

export function outcomeText(status: OwnReportStatus, { t }: Words): { title: string; text: string } {
  const told = status === 'UNANSWERED' ? 'QUEUED' : status;
  return { title: t(`report.status.${told}.title`), text: t(`report.status.${told}.text`, LIMITS) };
}
