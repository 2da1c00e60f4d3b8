import { PixelRatio, Platform } from 'react-native';

import { TYPE, type Variant } from '@/config/theme';

/** A length that grows as text of this variant does when the user enlarges it. For styles only. */
export function withTextScale(px: number, variant: Variant): number {
  const { maxScale } = TYPE[variant];
  if (Platform.OS !== 'web') return px * Math.min(PixelRatio.getFontScale(), maxScale);
  // In rem, so that the browser's text size setting works as the phone's does.
  return `min(${px / 16}rem, ${px * maxScale}px)` as unknown as number;
}
