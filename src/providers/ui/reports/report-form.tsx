import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ReportIcon } from './report-icon';
import { type Receipt, ReportReceipt } from './report-receipt';
import { Button } from '../base/button';
import { Choice } from '../base/choice';
import { layout } from '../base/layout';
import { Notice } from '../base/notice';
import { OpenSettingsButton, type SettingsHandOff } from '../base/open-settings-button';
import { Text } from '../base/text';
import { useWords } from '../base/use-words';
import { REPORT_TYPES, type ReportType } from '@/config/model';
import type { RangeCheck } from '@/utils/reports/range';
import { formatDecimal } from '@/utils/text/format';

export interface ReportFormProps {
  /** Undefined while the position is being found. */
  range: RangeCheck | undefined;
  guardMinutes: number;
  /** Send was tapped since the sheet opened. */
  submitted: boolean;
  receipt: Receipt | undefined;
  settings: SettingsHandOff;
  onLocate: () => void;
  onSend: (type: ReportType) => void;
}

function RangeNotice({ range, settings, onLocate }: ReportFormProps): ReactNode {
  const words = useWords();
  const { t } = words;
  const retry = <Button icon="crosshair" label={t('data.retry')} onPress={onLocate} />;
  switch (range?.kind) {
    case undefined:
      return <Notice icon="crosshair" text={t('location.waiting')} />;
    case 'atBeach':
      return (
        <Text variant="small" muted>
          {t('report.anonymous')}
        </Text>
      );
    case 'tooFar':
      return (
        <Notice
          icon="map-pin"
          title={t('report.onlyFromBeach')}
          text={t('report.distance', { km: formatDecimal(range.km, words) })}
        >
          {retry}
        </Notice>
      );
    case 'denied':
      return (
        <Notice icon="map-pin" text={t('report.needsLocation')}>
          <OpenSettingsButton {...settings} />
        </Notice>
      );
    default:
      return (
        <Notice icon="crosshair" text={t(range?.kind === 'vagueFix' ? 'report.vagueFix' : 'location.noFix')}>
          {retry}
        </Notice>
      );
  }
}

export function ReportForm(props: ReportFormProps): ReactNode {
  const { range, guardMinutes, submitted, receipt, onSend } = props;
  const { t } = useWords();
  const [chosen, setChosen] = useState<ReportType>();

  if (guardMinutes > 0 || (submitted && receipt)) {
    return (
      <>
        {receipt && <ReportReceipt {...receipt} />}
        {guardMinutes > 0 && <Text>{t('report.guard', { minutes: guardMinutes })}</Text>}
      </>
    );
  }

  const blocked = range !== undefined && range.kind !== 'atBeach';
  return (
    <>
      <RangeNotice {...props} />
      <View role="radiogroup" style={layout.tight}>
        {REPORT_TYPES.map((type) => (
          <Choice
            key={type}
            label={t(`report.type.${type}`)}
            picture={<ReportIcon type={type} />}
            checked={type === chosen}
            onPress={() => setChosen(type)}
          />
        ))}
      </View>
      <Button
        primary
        icon="send"
        label={t('report.send')}
        disabled={!chosen || blocked}
        onPress={() => chosen && onSend(chosen)}
      />
    </>
  );
}
