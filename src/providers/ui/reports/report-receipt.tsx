import type { ReactNode } from 'react';

import { Button } from '../base/button';
import type { IconName } from '../base/icon';
import { Notice } from '../base/notice';
import { Text } from '../base/text';
import { useWords } from '../base/use-words';
import { type OwnReport, type OwnReportStatus, stateOf } from '@/utils/reports/own-report-states';
import { outcomeText } from '@/utils/reports/outcome-text';

export interface ReceiptProps {
  report: OwnReport;
  busy: boolean;
  saveFailed: boolean;
  undo: (() => void) | undefined;
}

const ICONS: Record<OwnReportStatus, IconName> = {
  QUEUED: 'clock',
  UNANSWERED: 'clock',
  SENT: 'check-circle',
  UNDO_OWED: 'clock',
  CANCEL_OWED: 'corner-up-left',
  UNDONE: 'corner-up-left',
  UNDO_REFUSED: 'alert-circle',
  REFUSED: 'alert-circle',
  EXPIRED: 'alert-circle',
};

function ReportReceipt({ report, busy, saveFailed, undo }: ReceiptProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const { owes } = stateOf(report);
  const told =
    busy && owes
      ? ({ icon: 'loader', title: t(`report.busy.${owes}`) } as const)
      : { icon: ICONS[report.status], ...outcomeText(report.status, words) };
  return (
    <Notice testID="receipt" {...told}>
      {saveFailed && owes && (
        <Text variant="small" bold>
          {t('app.saveFailed')}
        </Text>
      )}
      {undo && <Button icon="corner-up-left" label={t('report.undo')} onPress={undo} />}
    </Notice>
  );
}

/** What became of this device's reports. */
export function ReportReceipts({ receipts }: { receipts: readonly ReceiptProps[] }): ReactNode {
  return receipts.map((receipt) => <ReportReceipt key={receipt.report.id} {...receipt} />);
}
