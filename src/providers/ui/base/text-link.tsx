import { type Href, Link } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { typeStyle } from './text';
import { usePalette } from './use-palette';
import { TOUCH_TARGET } from '@/config/theme';

/** A link to another site. */
export function TextLink({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <Link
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
