import type { ReactNode } from 'react';

import { Button } from '../base/button';
import { Notice } from '../base/notice';
import { useWords } from '../base/use-words';
import { BEACH_BY_ID } from '@/config/beaches';
import { outcomeText } from '@/utils/reports/outcome-text';
import type { OwnReport } from '@/utils/reports/own-report-states';
import { beachName } from '@/utils/text/format';

interface Props {
  reports: readonly OwnReport[];
  onDismiss: (id: string) => void;
}

/** Tells, one at a time and away from their beach, of reports that went wrong. */
export function UntoldReports({ reports: [report], onDismiss }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  if (!report) return null;
  const beach = BEACH_BY_ID.get(report.beachId);
  const { title, text } = outcomeText(report.status, words);
  const which = {
    beach: beach ? beachName(beach, words) : report.beachId,
    type: t(`report.type.${report.type}`),
  };
  return (
    <Notice icon="alert-circle" title={title} text={t('report.untold', { ...which, text })}>
      <Button label={t('report.dismiss')} onPress={() => onDismiss(report.id)} />
    </Notice>
  );
}
