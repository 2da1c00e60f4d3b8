import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useLaunch } from '@/hooks/use-launch';
import { TabBar } from '@/providers/ui/base/tab-bar';
import { useWords } from '@/providers/ui/base/use-words';

const TABS = [
  { route: 'index', name: 'map', icon: 'map' },
  { route: 'nearby', name: 'nearby', icon: 'navigation' },
  { route: 'guide', name: 'guide', icon: 'book-open' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const;

export default function TabsLayout(): ReactNode {
  const { t } = useWords();
  const launch = useLaunch();
  if (launch !== 'ready') return launch === 'onboarding' && <Redirect href="/onboarding" />;

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigateToTab }) => (
        <TabBar
          tabs={TABS.map(({ route, name, icon }) => ({
            label: t(`tabs.${name}`),
            icon,
            selected: state.routes[state.index]?.name === route,
            onPress: () => navigateToTab(state.routes.find(({ name }) => name === route)!.key),
          }))}
        />
      )}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
