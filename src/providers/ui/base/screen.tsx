import Head from 'expo-router/head';
import type { ReactNode } from 'react';
import { Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { layout } from './layout';
import { Heading, Text } from './text';
import { usePalette } from './use-palette';
import { useWords } from './use-words';
import { SPACE } from '@/config/theme';

export interface Refresh {
  refreshing: boolean;
  onRefresh: () => void;
}

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Given on screens above the tabs, which also keep clear of the home bar themselves. */
  onBack?: () => void;
  /** Buttons beside the title. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen's frame: safe areas, width and a header that wraps. */
export function Screen({ title, subtitle, onBack, actions, children }: ScreenProps): ReactNode {
  const { t } = useWords();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[
        layout.fill,
        { backgroundColor: usePalette().ground, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {Platform.OS === 'web' && (
        <Head>
          <title>{title}</title>
        </Head>
      )}
      <View style={[layout.fill, layout.column]}>
        <View style={[styles.header, onBack && styles.headerWithBack]}>
          {onBack && <IconButton icon="arrow-left" label={t('app.back')} onPress={onBack} />}
          <View style={layout.fill}>
            <Heading level={1}>{title}</Heading>
            {subtitle && (
              <Text variant="small" muted>
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}

/** A screen whose body scrolls. */
export function Page({ refresh, children, ...screen }: ScreenProps & { refresh?: Refresh }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen {...screen}>
      <ScrollView
        // A keyboard can scroll only what it can focus.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={[styles.body, { paddingBottom: SPACE.xl + bottom }]}
        refreshControl={refresh && <RefreshControl {...refresh} />}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={layout.stack}>
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.s,
  },
  headerWithBack: { paddingLeft: SPACE.xs, gap: SPACE.xs },
  body: { flexGrow: 1, paddingHorizontal: SPACE.l, paddingTop: SPACE.xs, gap: SPACE.xl },
});
