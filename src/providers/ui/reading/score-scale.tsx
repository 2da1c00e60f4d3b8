import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../base/text';
import { SCORE_RULES } from '@/config/rules';
import { RADIUS } from '@/config/theme';

const { watchFrom, elevatedFrom, maxScore } = SCORE_RULES;
const along = (score: number): `${number}%` => `${(score / maxScore) * 100}%`;

/** A picture of the score line beside it, so it is hidden from screen readers. */
export function ScoreScale({
  score,
  color,
  ground,
}: {
  score: number;
  color: string;
  ground: string;
}): ReactNode {
  return (
    <View aria-hidden style={styles.scale}>
      <View style={[styles.bar, styles.track, { backgroundColor: color }]} />
      <View style={[styles.bar, { backgroundColor: color, width: along(score) }]} />
      {[watchFrom, elevatedFrom].map((mark) => (
        <View key={mark} style={[styles.mark, { left: along(mark) }]}>
          <View style={[styles.tick, { backgroundColor: color }]} />
          <Text variant="tab" color={color}>
            {mark}
          </Text>
        </View>
      ))}
      <View style={[styles.knob, { left: along(score), backgroundColor: color, borderColor: ground }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { height: 38, marginHorizontal: 8 },
  bar: { position: 'absolute', top: 8, height: 6, borderRadius: RADIUS.round },
  track: { width: '100%', opacity: 0.3 },
  mark: { position: 'absolute', top: 2, width: 32, marginLeft: -16, alignItems: 'center', gap: 2 },
  tick: { width: 2, height: 18, borderRadius: 1 },
  knob: {
    position: 'absolute',
    width: 22,
    height: 22,
    marginLeft: -11,
    borderRadius: RADIUS.round,
    borderWidth: 3,
  },
});
