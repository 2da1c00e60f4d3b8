import type { ReactNode } from 'react';

import { Button } from '../base/button';
import { Notice } from '../base/notice';
import { Text } from '../base/text';
import { useWords } from '../base/use-words';
import { HOUR_MS } from '@/config/durations';
import type { OwnReport } from '@/config/model';
import { REPORT_RULES } from '@/config/rules';

export interface Receipt {
  report: OwnReport;
  sending: boolean;
  undoing: boolean;
  undoFailed: boolean;
  saveFailed: boolean;
  /** Absent once it is too late. */
  undo: (() => void) | undefined;
}

const ICONS = {
  SENT: 'check-circle',
  QUEUED: 'clock',
  UNDONE: 'corner-up-left',
  UNCONFIRMED: 'alert-circle',
  EXPIRED: 'alert-circle',
  REFUSED: 'alert-circle',
} as const;

/** What became of this device's report. */
export function ReportReceipt({
  report,
  sending,
  undoing,
  undoFailed,
  saveFailed,
  undo,
}: Receipt): ReactNode {
  const { t } = useWords();
  const state = report.status === 'UNDONE' && report.mayBeOnServer ? 'UNCONFIRMED' : report.status;
  const busy = (sending && state === 'QUEUED') || undoing;
  const told = busy
    ? { title: t('report.sending') }
    : {
        title: t(`report.status.${state}.title`),
        text: t(`report.status.${state}.text`, { hours: REPORT_RULES.queuedForMs / HOUR_MS }),
      };
  return (
    <Notice testID={`receipt-${state}`} icon={busy ? 'loader' : ICONS[state]} {...told}>
      {undoFailed && state === 'SENT' && (
        <Text variant="small" bold>
          {t('report.undoFailed')}
        </Text>
      )}
      {saveFailed && state === 'QUEUED' && (
        <Text variant="small" bold>
          {t('app.saveFailed')}
        </Text>
      )}
      {undo && <Button icon="corner-up-left" label={t('report.undo')} disabled={undoing} onPress={undo} />}
    </Notice>
  );
}
