import { Redirect } from 'expo-router';
import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLaunch } from '@/hooks/use-launch';
import { Icon } from '@/providers/ui/base/icon';
import { Text } from '@/providers/ui/base/text';
import { usePalette } from '@/providers/ui/base/use-palette';
import { useWords } from '@/providers/ui/base/use-words';

const TABS = [
  { route: 'index', name: 'map', icon: 'map' },
  { route: 'nearby', name: 'nearby', icon: 'navigation' },
  { route: 'guide', name: 'guide', icon: 'book-open' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const;

export default function TabsLayout(): ReactNode {
  const { t } = useWords();
  const { accent, muted, tint } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const launch = useLaunch();
  if (launch !== 'ready') return launch === 'onboarding' && <Redirect href="/onboarding" />;

  return (
    <Tabs
      tabBar={(props) => (
        <View role="navigation">
          <BottomTabBar {...props} />
        </View>
      )}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveBackgroundColor: tint,
        tabBarStyle: { height: 58 + bottom },
      }}
    >
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => <Icon name={icon} size={22} color={focused ? accent : muted} />,
            tabBarLabel: ({ focused }) => (
              <Text
                variant="tab"
                bold={focused}
                numberOfLines={1}
                style={styles.label}
                color={focused ? accent : muted}
              >
                {t(`tabs.${name}`)}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  // Takes over the tab's padding, which "Einstellungen" needs on a small phone.
  label: { alignSelf: 'stretch', marginHorizontal: -5, maxWidth: '120%', textAlign: 'center' },
});
