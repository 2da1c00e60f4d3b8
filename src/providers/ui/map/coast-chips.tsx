import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import { type Coast, COASTS } from '@/config/model';
import { RADIUS, SPACE } from '@/config/theme';

export function CoastChips({
  coast,
  onChange,
}: {
  coast: Coast | null;
  onChange: (coast: Coast | null) => void;
}): ReactNode {
  const { t } = useWords();
  const palette = usePalette();
  return (
    <View role="radiogroup">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {[null, ...COASTS].map((option) => {
          const checked = option === coast;
          return (
            <Touchable
              key={option ?? 'all'}
              role="radio"
              aria-checked={checked}
              onPress={() => onChange(option)}
              style={[styles.chip, { backgroundColor: checked ? palette.accent : palette.tint }]}
            >
              <Text variant="small" bold color={checked ? palette.onAccent : palette.ink}>
                {option ? t(`map.coast.${option}`) : t('map.all')}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s, gap: SPACE.s },
  chip: { justifyContent: 'center', paddingHorizontal: SPACE.l, borderRadius: RADIUS.round },
});
