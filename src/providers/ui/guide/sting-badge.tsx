import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../base/layout';
import { Text } from '../base/text';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import { SEVERITIES, type Severity } from '@/config/species';
import { RADIUS, RESCUE, SPACE } from '@/config/theme';

/** The worse the sting, the more bars and the stronger the fill. */
export function StingBadge({ severity }: { severity: Severity }): ReactNode {
  const { t } = useWords();
  const { ground, tint, ink, accent, onAccent } = usePalette();
  const { fill, onFill } = {
    1: { fill: ground, onFill: ink },
    2: { fill: tint, onFill: ink },
    3: { fill: accent, onFill: onAccent },
    4: RESCUE,
  }[severity];
  return (
    <View testID="sting" style={[layout.row, styles.badge, { backgroundColor: fill }]}>
      <View style={styles.bars}>
        {SEVERITIES.map((step) => (
          <View
            key={step}
            style={[
              styles.bar,
              { height: 2 + step * 4, backgroundColor: onFill },
              step > severity && styles.unlit,
            ]}
          />
        ))}
      </View>
      <Text variant="small" bold color={onFill} style={layout.fill}>
        {t('guide.sting', { label: t(`severity.${severity}`), severity, max: SEVERITIES.length })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.m, paddingVertical: 6, borderRadius: RADIUS.control },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1 },
  unlit: { opacity: 0.22 },
});
