import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { GapNotice, SavedNotice } from './data-notices';
import { layout } from '../base/layout';
import type { Refresh } from '../base/screen';
import { Text } from '../base/text';
import { useWords } from '../base/use-words';
import type { Reading } from '@/config/model';
import { caveatText, type DataStatus, sampleText, usualDating } from '@/utils/reading/data-status';
import { formatMoment, joinTexts } from '@/utils/text/format';

interface Props {
  outlooks: ReadonlyMap<string, readonly Reading[]>;
  /** Which of the four days is in view. */
  day?: number;
  status: DataStatus;
  refresh: Refresh;
}

/** Heads a map or list of readings: when they are dated, and what they lack. */
export function ListStatus({ outlooks, day = 0, status, refresh }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { now, loading, unreachable } = status;
  const { ofDay, dating } = useMemo(() => {
    const all = [...outlooks.values()];
    const ofDay = usualDating(all.map((outlook) => outlook[day]!));
    // Rows show all four days, so the others need a date even when this one has no forecast.
    return { ofDay, dating: ofDay ?? usualDating(all.flat()) };
  }, [outlooks, day]);

  const awaited = !ofDay && loading;
  const sample = sampleText(status, words);
  const caveat = !awaited && caveatText(status, words);
  const freshness = joinTexts(
    [
      dating && !unreachable && t('data.updated', { when: formatMoment(dating.at, now, words) }),
      dating?.someOlder && t('data.someOlder'),
      awaited && t('data.loading'),
    ],
    ' · ',
  );

  return (
    <View style={[layout.tight, layout.shrink]}>
      {!ofDay && !loading && <GapNotice status={status} refresh={refresh} />}
      {dating && unreachable && <SavedNotice datedAt={dating.at} now={now} />}
      <View role="status" aria-live="polite">
        {[sample, freshness, caveat].map(
          (line, index) =>
            !!line && (
              <Text key={index} variant="small" muted={line === freshness} bold={line !== freshness}>
                {line}
              </Text>
            ),
        )}
      </View>
    </View>
  );
}
