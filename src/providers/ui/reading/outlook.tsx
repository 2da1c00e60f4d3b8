import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DataNotice, SampleNotice } from './data-notices';
import { DayCard } from './day-card';
import { ReasonList } from './reason-list';
import { TodayCard } from './today-card';
import { Icon } from '../base/icon';
import { layout } from '../base/layout';
import { type Refresh, Section } from '../base/screen';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import type { Reading } from '@/config/model';
import { type DataStatus, oldestDatedAt } from '@/utils/reading/data-status';
import { explain } from '@/utils/reading/explanation';

interface Props {
  readings: readonly Reading[];
  status: DataStatus;
  refresh: Refresh;
  onExplain: () => void;
}

/** The core of Beach Detail: today, why, and the next three days. */
export function Outlook({ readings, status, refresh, onExplain }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { accent } = usePalette();
  const today = readings[0]!;
  return (
    <>
      <View style={layout.stack}>
        <SampleNotice status={status} />
        <TodayCard reading={today} now={status.now} />
        <DataNotice
          status={status}
          datedAt={oldestDatedAt([today])}
          unusedAt={today.datedAt}
          refresh={refresh}
        />
      </View>
      <View testID="why">
        <Section title={t('reading.why')}>
          <ReasonList lines={explain(today, 'today', words)} />
        </Section>
        <Touchable aria-label={t('method.title')} onPress={onExplain} style={layout.row}>
          <Text variant="small" bold color={accent} style={layout.shrink}>
            {t('method.title')}
          </Text>
          <Icon name="chevron-right" size={16} />
        </Touchable>
      </View>
      <Section title={t('reading.nextDays')}>
        {readings.slice(1).map((reading) => (
          <DayCard key={reading.date} reading={reading} status={status} />
        ))}
      </Section>
    </>
  );
}
