import { Children, type ReactNode, useContext } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { HyphenationContext } from './hyphenation';
import { keepUnits } from './keep-units';
import { withTextScale } from './text-scale';
import { usePalette } from './use-palette';
import { FONTS, PALETTES, TYPE, type Variant } from '@/config/theme';
import { hyphenate } from '@/utils/text/line-breaks';

function faceStyle(variant: Variant, face: string): TextStyle {
  const { size } = TYPE[variant];
  const leading = size > 20 ? 1.15 : 1.35;
  if (Platform.OS !== 'web')
    return { fontFamily: face, fontSize: size, lineHeight: Math.round(size * leading) };
  return {
    fontFamily: `${face}, system-ui, sans-serif`,
    fontSize: withTextScale(size, variant),
    lineHeight: `${leading}em`,
    overflowWrap: 'anywhere',
  } as unknown as TextStyle;
}

function stylesBy<Key extends string>(keys: Key[], styleOf: (key: Key) => TextStyle): Record<Key, TextStyle> {
  const styles = Object.fromEntries(keys.map((key) => [key, styleOf(key)]));
  return StyleSheet.create(styles) as Record<Key, TextStyle>;
}

// Registered styles are resolved once, where an inline one is resolved again by every text that is drawn.
const VARIANTS = Object.keys(TYPE) as Variant[];
const REGULAR = stylesBy(VARIANTS, (variant) => faceStyle(variant, FONTS.regular));
const BOLD = stylesBy(VARIANTS, (variant) => faceStyle(variant, FONTS.bold));
const INKS = stylesBy(
  Object.values(PALETTES).flatMap(({ ink, muted, accent, onAccent, level }) => [
    ...[ink, muted, accent, onAccent],
    ...Object.values(level).map(({ onFill }) => onFill),
  ]),
  (color) => ({ color }),
);

export function typeStyle(variant: Variant, bold: boolean = TYPE[variant].bold): TextStyle {
  return (bold ? BOLD : REGULAR)[variant];
}

export function inkStyle(color: string): TextStyle {
  return INKS[color] ?? { color };
}

interface Props extends TextProps {
  variant?: Variant;
  bold?: boolean;
  muted?: boolean;
  color?: string;
}

export function Text({ variant = 'body', bold, muted, color, style, children, ...rest }: Props): ReactNode {
  const palette = usePalette();
  const hyphens = useContext(HyphenationContext);
  const typeset = (child: ReactNode): ReactNode =>
    typeof child === 'string' ? keepUnits(hyphens ? hyphenate(child) : child) : child;
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE[variant].maxScale}
      style={[typeStyle(variant, bold), inkStyle(color ?? (muted ? palette.muted : palette.ink)), style]}
      // Android otherwise ignores soft hyphens.
      android_hyphenationFrequency={hyphens ? 'normal' : undefined}
      {...rest}
    >
      {Array.isArray(children) ? Children.map(children, typeset) : typeset(children)}
    </NativeText>
  );
}

const HEADING_VARIANTS = { 1: 'title', 2: 'heading', 3: 'body' } as const;

export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} variant={HEADING_VARIANTS[level]} bold {...rest} />;
}
