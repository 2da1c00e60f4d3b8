import { type Href, Link } from 'expo-router';
import type { ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';

import { typeStyle } from './text';
import { usePalette } from './use-palette';
import { usePressGuard } from './use-press-guard';
import { TOUCH_TARGET } from '@/config/theme';

/** A link to another site. */
export function TextLink({ label, url }: { label: string; url: string }): ReactNode {
  const { ref, accepts } = usePressGuard();
  return (
    <Link
      // The router types this as the component, though it is given the view.
      ref={ref as never}
      onPress={(event) => accepts(event as GestureResponderEvent) || event.preventDefault()}
      href={url as Href}
      target="_blank"
      rel="noreferrer"
      style={StyleSheet.flatten([typeStyle('small'), styles.link, { color: usePalette().accent }])}
    >
      {label}
    </Link>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    paddingVertical: 13,
    textDecorationLine: 'underline',
  },
});
