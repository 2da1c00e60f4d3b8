import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { inkStyle } from './text';
import { usePalette } from './use-palette';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, color }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, inkStyle(color ?? palette.accent), { fontSize: size, width: size, height: size }]}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: {
    fontFamily: Feather.getFontFamily(),
    flexShrink: 0,
    includeFontPadding: false,
    userSelect: 'none',
  },
});
