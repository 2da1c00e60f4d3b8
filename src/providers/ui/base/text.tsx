import type { ReactNode } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { usePalette } from './use-palette';
import { FONTS, TYPE } from '@/config/theme';

type Variant = keyof typeof TYPE;

function sizeStyle({ size, maxScale }: (typeof TYPE)[Variant]): TextStyle {
  const leading = size > 20 ? 1.15 : 1.35;
  if (Platform.OS !== 'web') return { fontSize: size, lineHeight: Math.round(size * leading) };
  // In rem, so that the browser's text size setting works as the phone's does.
  const fontSize = `min(${size / 16}rem, ${size * maxScale}px)`;
  return { fontSize, lineHeight: `${leading}em`, overflowWrap: 'anywhere' } as unknown as TextStyle;
}

const faceStyle = (name: string): TextStyle => ({
  fontFamily: Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name,
});

const sizes = StyleSheet.create(
  Object.fromEntries(Object.entries(TYPE).map(([name, type]) => [name, sizeStyle(type)])),
);
const faces = StyleSheet.create({ regular: faceStyle(FONTS.regular), bold: faceStyle(FONTS.bold) });

export function typeStyle(variant: Variant, bold: boolean = TYPE[variant].bold): (TextStyle | undefined)[] {
  return [sizes[variant], bold ? faces.bold : faces.regular];
}

interface Props extends TextProps {
  variant?: Variant;
  bold?: boolean;
  muted?: boolean;
  color?: string;
}

export function Text({ variant = 'body', bold, muted, color, style, ...rest }: Props): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE[variant].maxScale}
      style={[typeStyle(variant, bold), { color: color ?? (muted ? palette.muted : palette.ink) }, style]}
      {...rest}
    />
  );
}

export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 | 3 }): ReactNode {
  const variant = ({ 1: 'title', 2: 'heading', 3: 'body' } as const)[level];
  return <Text role="heading" aria-level={level} variant={variant} bold {...rest} />;
}
