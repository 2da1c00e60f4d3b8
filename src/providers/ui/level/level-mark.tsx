import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LEVEL_SHAPES } from './shapes';
import { layout } from '../base/layout';
import { Text } from '../base/text';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import type { Level } from '@/config/model';
import { RADIUS, SPACE } from '@/config/theme';

/** `color` is for a mark that sits on its own level's fill. */
export function LevelMark({
  level,
  size = 14,
  color,
}: {
  level: Level;
  size?: number;
  color?: string;
}): ReactNode {
  const { mark, edge } = usePalette().level[level];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={LEVEL_SHAPES[level](12, 12, 8.5)}
          fill={color ?? mark}
          stroke={color ?? edge}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export function LevelBadge({ level }: { level: Level }): ReactNode {
  const { t } = useWords();
  const { fill, onFill } = usePalette().level[level];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <LevelMark level={level} color={onFill} size={13} />
      <Text variant="small" bold color={onFill} style={layout.shrink}>
        {t(`level.${level}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 6,
    borderRadius: RADIUS.round,
    paddingHorizontal: SPACE.m,
    paddingVertical: 5,
  },
});
