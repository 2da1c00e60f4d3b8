import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { DataNotice, SampleNotice } from './data-notices';
import { layout } from '../base/layout';
import type { Refresh } from '../base/screen';
import { Text } from '../base/text';
import { useWords } from '../base/use-words';
import type { Reading } from '@/config/model';
import { type DataStatus, oldestDatedAt } from '@/utils/reading/data-status';
import { formatMoment } from '@/utils/text/format';

interface Props {
  outlooks: ReadonlyMap<string, Reading[]>;
  status: DataStatus;
  refresh: Refresh;
}

/** Heads a map or list of readings: when they are dated, and what they lack. */
export function ListStatus({ outlooks, status, refresh }: Props): ReactNode {
  const words = useWords();
  const datedAt = useMemo(() => oldestDatedAt([...outlooks.values()].flat()), [outlooks]);
  return (
    <View style={layout.tight}>
      <SampleNotice status={status} />
      <DataNotice status={status} datedAt={datedAt} refresh={refresh} />
      {datedAt && !status.unreachable && (
        <Text variant="small" muted>
          {words.t('data.updated', { when: formatMoment(datedAt, status.now, words) })}
        </Text>
      )}
    </View>
  );
}
