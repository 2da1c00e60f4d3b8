import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';
import { usePalette } from './use-palette';
import { RADIUS, SPACE } from '@/config/theme';

interface Tab {
  label: string;
  icon: IconName;
  selected: boolean;
  onPress: () => void;
}

/** VoiceOver has no trait for a tab, and would not say that it can be pressed. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ tabs }: { tabs: readonly Tab[] }): ReactNode {
  const { accent, muted, tint, surface, line } = usePalette();
  const { left, right, bottom } = useSafeAreaInsets();
  const insets = { paddingLeft: left, paddingRight: right, paddingBottom: bottom };
  return (
    <View role="navigation" style={[styles.bar, insets, { backgroundColor: surface, borderColor: line }]}>
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {tabs.map(({ label, icon, selected, onPress }) => (
          <Touchable
            key={icon}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={selected}
            onPress={onPress}
            style={styles.tab}
          >
            <View style={[styles.pill, { backgroundColor: selected ? tint : surface }]}>
              <Icon name={icon} color={selected ? accent : muted} />
            </View>
            <Text variant="tab" bold={selected} numberOfLines={1} color={selected ? accent : muted}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: { paddingHorizontal: 18, paddingVertical: SPACE.xs, borderRadius: RADIUS.round },
});
