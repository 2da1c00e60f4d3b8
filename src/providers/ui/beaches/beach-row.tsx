import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { shallow } from 'zustand/shallow';

import { layout } from '../base/layout';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { useWords } from '../base/use-words';
import { LevelBadge, LevelLabel } from '../level/level-mark';
import type { Beach, Reading } from '@/config/model';
import { SPACE } from '@/config/theme';
import { topReasonText } from '@/utils/reading/sentences';
import { beachName, beachPlace, formatDecimal, formatWeekday } from '@/utils/text/format';

interface Props {
  beach: Beach;
  outlook: readonly Reading[];
  km?: number;
  withReason?: boolean;
  onOpen: (beachId: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** Every tick makes new readings, but a row without a reason shows only their dates and levels. */
function looksTheSame({ outlook: before, ...propsBefore }: Props, { outlook, ...props }: Props): boolean {
  if (!shallow(propsBefore, props)) return false;
  return props.withReason
    ? before === outlook
    : outlook.every(({ date, level }, day) => date === before[day]!.date && level === before[day]!.level);
}

export const BeachRow = memo(Row, looksTheSame);

function Row({ beach, outlook, km, withReason, onOpen, style }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const today = outlook[0]!;
  const later = outlook.slice(1);

  const name = beachName(beach, words);
  const distance = km !== undefined && t('location.km', { km: formatDecimal(km, words) });
  const place = [distance, beachPlace(beach, words)].filter(Boolean).join(' · ');
  const reason = withReason && topReasonText(today, 'today', words);
  const spoken = [
    name,
    place,
    `${t('reading.todayShort')}: ${t(`level.${today.level}`)}`,
    reason,
    ...later.map(({ date, level }) => `${formatWeekday(date, words, 'EEEE')}: ${t(`level.${level}`)}`),
  ];

  return (
    <Touchable
      testID="beach-row"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(beach.id)}
      style={[layout.tight, style]}
    >
      <View style={[layout.wrap, layout.apart]}>
        <View style={styles.names}>
          <Text bold>{name}</Text>
          <Text variant="small" muted>
            {place}
          </Text>
        </View>
        <LevelBadge level={today.level} />
      </View>
      {reason && <Text variant="small">{reason}</Text>}
      <View style={[layout.wrap, styles.strip]}>
        {later.map(({ date, level }) => (
          <LevelLabel key={date} level={level} prefix={formatWeekday(date, words)} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  strip: { columnGap: SPACE.m },
});
