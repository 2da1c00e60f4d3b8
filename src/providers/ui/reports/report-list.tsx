import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ReportIcon } from './report-icon';
import { layout } from '../base/layout';
import { Text } from '../base/text';
import { useWords } from '../base/use-words';
import { HOUR_MS, MINUTE_MS } from '@/config/durations';
import type { IsoTime } from '@/config/model';
import { REPORT_RULES } from '@/config/rules';
import { ageMs } from '@/utils/time/age';
import type { StandingReport } from '@/utils/reports/standing-reports';
import { formatAge, formatMoment } from '@/utils/text/format';
import type { Words } from '@/utils/text/words';

interface ReportListProps {
  reports: readonly StandingReport[];
  checkedAt: IsoTime | null;
  failed: boolean;
  now: Date;
}

function remarkOn({ reports, checkedAt, failed, now }: ReportListProps, words: Words): string | undefined {
  const { t } = words;
  if (failed) {
    return checkedAt && reports.length > 0
      ? t('report.savedList', { when: formatMoment(checkedAt, now, words) })
      : t('report.unloaded');
  }
  if (reports.length > 0) return undefined;
  return checkedAt ? t('report.none', { hours: REPORT_RULES.keptForMs / HOUR_MS }) : t('report.loading');
}

export function ReportList(props: ReportListProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const remark = remarkOn(props, words);
  return (
    <>
      {props.reports.map(({ id, type, createdAt, unsent }) => (
        <View key={id} testID="report" style={layout.row}>
          <ReportIcon type={type} />
          <View style={layout.fill}>
            <Text>
              {t('report.entry', {
                type: t(`report.type.${type}`),
                age: formatAge(ageMs(createdAt, props.now) / MINUTE_MS, words),
              })}
            </Text>
            {unsent && (
              <Text variant="small" muted>
                {t('report.status.QUEUED.title')}
              </Text>
            )}
          </View>
        </View>
      ))}
      {remark && <Text muted>{remark}</Text>}
    </>
  );
}
