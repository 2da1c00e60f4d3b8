import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Text } from '../base/text';
import { withTextScale } from '../base/text-scale';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import { LEVEL_SHAPES } from '../level/shapes';
import type { Reading } from '@/config/model';
import { FORECAST_RULES } from '@/config/rules';
import { SPACE } from '@/config/theme';
import { formatWeekday } from '@/utils/text/format';

const CELL = { width: 38, height: 26 };
const WIDTH = CELL.width * (FORECAST_RULES.daysAhead + 1);
const MARK_RADIUS = 6.5;
/** Fits the longest word of any beach's name. */
const NAME_WIDTH = 124;

/** The header and the rows share these, so that the days line up. Large text moves them below the name. */
export const columns = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.s,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: withTextScale(NAME_WIDTH, 'body') },
  days: { width: withTextScale(WIDTH, 'caption'), maxWidth: '100%' },
});

interface Props {
  outlook: readonly Reading[];
  /** The chosen day's place in `outlook`. */
  day: number;
}

/** Names the columns of the rows below it. Each row speaks its own days, so screen readers skip the names. */
export function DayHeader({ outlook, day, children }: Props & { children?: ReactNode }): ReactNode {
  const words = useWords();
  return (
    <View style={columns.line}>
      <View style={columns.name}>{children}</View>
      <View aria-hidden testID="day-header" style={[columns.days, styles.names]}>
        {outlook.map(({ date }, index) => (
          <Text key={date} variant="caption" bold={index === day} muted={index !== day} style={styles.name}>
            {index === 0 ? words.t('reading.todayShort') : formatWeekday(date, words)}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** One drawing for all four days, because a keystroke redraws a screenful of these. */
export const DayMarks = memo(function DayMarks({ outlook, day }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden testID="day-marks" style={[columns.days, styles.marks]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${CELL.height}`}>
        <Rect x={day * CELL.width} {...CELL} rx={SPACE.s} fill={palette.tint} />
        {outlook.map(({ level }, index) => (
          <Path
            key={index}
            d={LEVEL_SHAPES[level]((index + 0.5) * CELL.width, CELL.height / 2, MARK_RADIUS)}
            fill={palette.level[level].mark}
            stroke={palette.level[level].edge}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  names: { flexDirection: 'row', paddingVertical: SPACE.xs },
  name: { flex: 1, textAlign: 'center' },
  marks: { aspectRatio: WIDTH / CELL.height },
});
