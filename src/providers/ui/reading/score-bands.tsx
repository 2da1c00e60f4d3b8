import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../base/text';
import { useWords } from '../base/use-words';
import { RADIUS, SPACE } from '@/config/theme';
import { LEVEL_BANDS } from '@/utils/reading/method';

/** The three levels as bands, with a pointer at the score. The line under it says the same in words. */
export function ScoreBands({ score, color }: { score: number; color: string }): ReactNode {
  const { t } = useWords();
  return (
    <View aria-hidden testID="bands" style={styles.bands}>
      {LEVEL_BANDS.map(({ level, from, to }) => {
        const span = to - from + 1;
        const holds = score >= from && score <= to;
        const along = `${((score - from + 0.5) / span) * 100}%` as const;
        return (
          <View key={level} style={[styles.band, { flex: span }]}>
            {holds && <View style={[styles.pointer, { left: along, borderTopColor: color }]} />}
            <View style={[styles.bar, { backgroundColor: color }, !holds && styles.faint]} />
            <Text variant="tab" bold={holds} color={color} style={styles.name}>
              {t(`level.${level}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const POINTER = 7;

const styles = StyleSheet.create({
  bands: { flexDirection: 'row', gap: SPACE.xs },
  band: { paddingTop: POINTER + 2, gap: SPACE.xs },
  bar: { height: 8, borderRadius: RADIUS.round },
  faint: { opacity: 0.3 },
  name: { textAlign: 'center' },
  pointer: {
    position: 'absolute',
    top: 0,
    marginLeft: -POINTER,
    borderWidth: POINTER,
    borderBottomWidth: 0,
    borderColor: 'transparent',
  },
});
