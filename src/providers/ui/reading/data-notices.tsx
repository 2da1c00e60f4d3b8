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
import { caveatText, type DataStatus, gapText } from '@/utils/reading/data-status';
import { formatMoment } from '@/utils/text/format';

export function SampleNotice({ status }: { status: DataStatus }): ReactNode {
  const { t } = useWords();
  return (
    status.sample && <Notice icon="alert-circle" title={`${t('data.sample')} · ${t('data.sampleDetail')}`} />
  );
}

interface Props {
  status: DataStatus;
  /** Of the forecast behind the readings shown; null when none of them has one. */
  datedAt: IsoTime | null;
  /** Of a row that is too old to use, if there is one. */
  unusedAt?: IsoTime | null;
  refresh: Refresh;
}

/** Says what is missing or old in the readings beside it, and offers to try again. */
export function DataNotice({ status, datedAt, unusedAt = null, refresh }: Props): ReactNode {
  const words = useWords();
  const { t } = words;

  if (!datedAt) {
    const text = gapText(unusedAt, status, words);
    if (status.loading) return <Notice icon="loader" text={text} />;
    return (
      <Notice icon="cloud-off" title={text} text={caveatText({ ...status, sightings: 'checked' }, words)}>
        <Button
          icon="refresh-cw"
          label={t('data.retry')}
          disabled={refresh.refreshing}
          onPress={refresh.onRefresh}
        />
      </Notice>
    );
  }

  const saved = status.unreachable
    ? t('data.saved', { when: formatMoment(datedAt, status.now, words) })
    : undefined;
  const caveat = caveatText(status, words);
  return (saved || caveat) && <Notice icon={saved ? 'cloud-off' : 'info'} title={saved} text={caveat} />;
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
