import Head from 'expo-router/head';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
  type ViewInstance,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BACK_INDENT, Header, type HeaderProps } from './header';
import { layout } from './layout';
import { Heading, Text } from './text';
import { ScrolledContext, useHeaderDivider } from './use-header-divider';
import { usePalette } from './use-palette';
import { SPACE } from '@/config/theme';

export interface Refresh {
  refreshing: boolean;
  onRefresh: () => void;
}

interface ScreenProps extends HeaderProps {
  /** Stays in sight under the body, clear of the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen's frame: safe areas, room for the keyboard, width, header and footer. */
export function Screen({ footer, children, ...header }: ScreenProps): ReactNode {
  const { ground, surface, line } = usePalette();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const [scrolled, setScrolled] = useState(false);
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    // Android draws edge to edge, and so makes no more room for the keyboard than iOS does.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[layout.fill, { backgroundColor: ground, paddingTop: top }]}
    >
      {Platform.OS === 'web' && (
        <Head>
          <title>{header.title}</title>
        </Head>
      )}
      <View style={[layout.fill, sides]}>
        <View
          testID="header"
          style={[layout.column, styles.header, { borderColor: scrolled ? line : ground }]}
        >
          <Header {...header} />
        </View>
        <View style={[layout.fill, layout.column]}>
          <ScrolledContext value={setScrolled}>{children}</ScrolledContext>
        </View>
      </View>
      {footer && (
        <View
          style={[
            styles.footer,
            sides,
            { backgroundColor: surface, borderColor: line, paddingBottom: bottom },
          ]}
        >
          <View style={[layout.column, layout.gutter, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

export interface PageHandle {
  /** Brings a view of the body to the top. */
  scrollTo: (view: ViewInstance | null) => void;
}

interface BodyProps {
  /** Scrolls away, which leaves a small screen more room. */
  subtitle?: string;
  refresh?: Refresh;
  ref?: Ref<PageHandle>;
}

function Body({ subtitle, refresh, ref, onBack, footer, children }: BodyProps & ScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const onScroll = useHeaderDivider();
  const scroller = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  useImperativeHandle(ref, () => ({
    scrollTo: (view) =>
      view?.measureLayout(content.current!, (_x, y) => scroller.current?.scrollTo({ y: y - SPACE.m })),
  }));
  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content}
      // A keyboard can scroll only what it can focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      scrollEventThrottle={16}
      contentContainerStyle={[styles.body, { paddingBottom: SPACE.xl + (footer ? 0 : bottom) }]}
      refreshControl={refresh && <RefreshControl {...refresh} />}
    >
      {subtitle && (
        <Text variant="small" muted style={[styles.subtitle, onBack && styles.subtitleAfterBack]}>
          {subtitle}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}

/** A screen whose body scrolls. A new `topic` starts at the top. */
export function Page({
  topic,
  subtitle,
  refresh,
  ref,
  ...screen
}: ScreenProps & BodyProps & { topic?: string | number }): ReactNode {
  return (
    <Screen {...screen}>
      <Body key={topic} subtitle={subtitle} refresh={refresh} ref={ref} {...screen} />
    </Screen>
  );
}

interface SectionProps extends Pick<ViewProps, 'testID' | 'children'> {
  title: string;
  ref?: Ref<ViewInstance>;
}

export function Section({ title, children, ...view }: SectionProps): ReactNode {
  return (
    <View style={layout.stack} {...view}>
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  body: { flexGrow: 1, paddingHorizontal: SPACE.l, paddingTop: SPACE.xs, gap: SPACE.xl },
  subtitle: { marginTop: -SPACE.xs, marginBottom: -SPACE.m },
  subtitleAfterBack: { marginLeft: BACK_INDENT },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingVertical: SPACE.s, gap: SPACE.s },
});
