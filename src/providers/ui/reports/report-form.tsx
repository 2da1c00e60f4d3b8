import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ReportIcon } from './report-icon';
import { type ReceiptProps, ReportReceipts } from './report-receipt';
import { Button } from '../base/button';
import { Choice } from '../base/choice';
import { layout } from '../base/layout';
import { Notice } from '../base/notice';
import { OpenSettingsButton, type SettingsHandOff } from '../base/open-settings-button';
import { Text } from '../base/text';
import { useWords } from '../base/use-words';
import type { ReportType } from '@/config/model';
import type { RangeCheck } from '@/utils/reports/range';
import { beachName, formatDecimal } from '@/utils/text/format';

const CHOICES: readonly ReportType[] = [
  'JELLYFISH_SEEN',
  'NO_JELLYFISH',
  'FLAG_JELLYFISH',
  'FLAG_RED',
  'FLAG_YELLOW',
  'FLAG_GREEN',
];

interface ReportFormProps {
  /** Undefined while the position is being found. */
  range: RangeCheck | undefined;
  guardMinutes: number;
  receipts: readonly ReceiptProps[];
  settings: SettingsHandOff;
  onLocate: () => void;
  onSend: (type: ReportType) => void;
  onReportAt: (beachId: string) => void;
}

function RangeNotice({ range, settings, onLocate, onReportAt }: ReportFormProps): ReactNode {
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
    case 'tooFar': {
      const other = range.inRangeOf;
      return (
        <Notice
          icon="map-pin"
          title={t('report.onlyFromBeach')}
          text={t('report.distance', { km: formatDecimal(range.km, words) })}
        >
          {other ? (
            <Button
              primary
              icon="flag"
              label={t('report.atOther', { beach: beachName(other, words) })}
              onPress={() => onReportAt(other.id)}
            />
          ) : (
            retry
          )}
        </Notice>
      );
    }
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

function Choices(props: ReportFormProps): ReactNode {
  const { range, onSend } = props;
  const { t } = useWords();
  const [chosen, setChosen] = useState<ReportType>();
  const blocked = range !== undefined && range.kind !== 'atBeach';
  return (
    <>
      <RangeNotice {...props} />
      <View role="radiogroup" style={layout.tight}>
        {CHOICES.map((type) => (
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

export function ReportForm(props: ReportFormProps): ReactNode {
  const { guardMinutes, receipts } = props;
  const { t } = useWords();
  return (
    <>
      <ReportReceipts receipts={receipts} />
      {guardMinutes > 0 ? (
        <Text>{t('report.guard', { minutes: guardMinutes })}</Text>
      ) : (
        <Choices {...props} />
      )}
    </>
  );
}
