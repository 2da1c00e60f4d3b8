import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../base/layout';
import { Text } from '../base/text';
import { useWords } from '../base/use-words';
import type { Source, SourceStatus } from '@/config/model';
import { capitalise, formatMoment } from '@/utils/text/format';

interface SourceFreshness extends SourceStatus {
  source: Source | 'reports';
  loading: boolean;
}

export function FreshnessList({
  sources,
  now,
}: {
  sources: readonly SourceFreshness[];
  now: Date;
}): ReactNode {
  const words = useWords();
  const { t } = words;
  return sources.map(({ source, fetchedAt, stale, loading }) => (
    <View key={source} testID={`freshness-${source}`} accessible style={[layout.wrap, layout.apart]}>
      <Text>{t(`settings.freshness.${source}`)}</Text>
      <Text muted style={layout.shrink}>
        {fetchedAt
          ? capitalise(formatMoment(fetchedAt, now, words))
          : t(loading ? 'settings.freshness.loading' : 'settings.freshness.never')}
        {stale && <Text bold> · {t('settings.freshness.stale')}</Text>}
      </Text>
    </View>
  ));
}
