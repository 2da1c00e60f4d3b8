import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../base/button';
import { layout } from '../base/layout';
import { Notice } from '../base/notice';
import type { Refresh } from '../base/screen';
import { Text } from '../base/text';
import { TextLink } from '../base/text-link';
import { useWords } from '../base/use-words';
import { OPEN_METEO_URL } from '@/config/credits';
import type { IsoTime } from '@/config/model';
import { type DataStatus, gapText, sampleText } from '@/utils/reading/data-status';
import { formatMoment } from '@/utils/text/format';

export function SampleNotice({ status }: { status: DataStatus }): ReactNode {
  const text = sampleText(status, useWords());
  return text && <Notice icon="alert-circle" title={text} />;
}

interface GapProps {
  status: DataStatus;
  /** Of a row that cannot be used, if there is one. */
  unusedAt?: IsoTime | null;
  refresh: Refresh;
}

/** Says why the day in view has no forecast, and offers to try again. */
export function GapNotice({ status, unusedAt = null, refresh }: GapProps): ReactNode {
  const words = useWords();
  return (
    <Notice icon="cloud-off" title={gapText(unusedAt, status, words)}>
      <Button
        icon="refresh-cw"
        label={words.t('data.retry')}
        disabled={refresh.refreshing}
        onPress={refresh.onRefresh}
      />
    </Notice>
  );
}

export function SavedNotice({ datedAt, now }: { datedAt: IsoTime; now: Date }): ReactNode {
  const words = useWords();
  return (
    <Notice icon="cloud-off" title={words.t('data.saved', { when: formatMoment(datedAt, now, words) })} />
  );
}

export function ForecastFooter(): ReactNode {
  const { t } = useWords();
  return (
    <View style={layout.shrink}>
      <Text variant="small" muted>
        {t('reading.disclaimer')}
      </Text>
      <TextLink label={t('reading.weatherCredit')} url={OPEN_METEO_URL} />
    </View>
  );
}
