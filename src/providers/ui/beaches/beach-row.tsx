import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { columns, DayMarks } from './day-columns';
import { layout } from '../base/layout';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import { SeenLabel } from '../level/seen-mark';
import type { Beach, Reading, SeenNearby } from '@/config/model';
import { SPACE } from '@/config/theme';
import { seenShortText } from '@/utils/reading/seen-text';
import { summaryText } from '@/utils/reading/summary';
import { beachName, beachPlace, formatKm, formatWeekday } from '@/utils/text/format';

interface Props {
  beach: Beach;
  outlook: readonly Reading[];
  seen?: SeenNearby;
  /** The day of `outlook` whose level is put into words. */
  day?: number;
  km?: number;
  /** How much is said beside the levels. Each includes the one before. */
  detail: 'name' | 'place' | 'reason';
  /** The forecast is still on its way. */
  loading?: boolean;
  /** The reading's own date, where it is older than the rest. */
  dated?: string;
  onOpen: (beachId: string) => void;
  style?: StyleProp<ViewStyle>;
}

export const BeachRow = memo(function BeachRow({
  beach,
  outlook,
  seen,
  day = 0,
  km,
  detail,
  loading,
  dated,
  onOpen,
  style,
}: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const chosen = outlook[day]!;
  const { fill, onFill } = usePalette().level[chosen.level];

  const name = beachName(beach, words);
  const distance = km !== undefined && formatKm(km, words);
  const place = detail !== 'name' && [distance, beachPlace(beach, words)].filter(Boolean).join(' · ');
  const reason = detail === 'reason' && summaryText(chosen, { day, loading }, words);
  const read = { date: chosen.date, day };
  const levels = outlook.map(({ level }) => t(`level.${level}`));
  const spokenDays = outlook.map(({ date }, index) => {
    const when = index === 0 ? t('reading.todayShort') : formatWeekday(date, words, 'EEEE');
    return `${when}: ${levels[index]}`;
  });
  const spoken = [
    name,
    place,
    spokenDays[day],
    seen && seenShortText(seen, beach.id, words, read),
    reason,
    dated,
    ...spokenDays.filter((_, index) => index !== day),
  ];

  return (
    <Touchable
      testID="beach-row"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(beach.id)}
      style={[styles.row, style]}
    >
      <View style={columns.line}>
        <Text bold style={columns.name}>
          {name}
        </Text>
        <DayMarks outlook={outlook} day={day} />
      </View>
      <View style={styles.facts}>
        <Text variant="small" bold color={onFill} style={[styles.level, { backgroundColor: fill }]}>
          {/* A later day's level names its day, so that it is never taken for today's. */}
          {day === 0 ? levels[day] : `${formatWeekday(chosen.date, words)}: ${levels[day]}`}
        </Text>
        {place && (
          <Text variant="small" muted style={columns.name}>
            {place}
          </Text>
        )}
        {seen && (
          <View style={layout.shrink}>
            <SeenLabel seen={seen} beachId={beach.id} read={read} />
          </View>
        )}
      </View>
      {reason && <Text variant="small">{reason}</Text>}
      {dated && (
        <Text variant="small" muted>
          {dated}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACE.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s, rowGap: 2 },
  level: { borderRadius: SPACE.s, paddingHorizontal: SPACE.s, paddingVertical: 1, overflow: 'hidden' },
});
