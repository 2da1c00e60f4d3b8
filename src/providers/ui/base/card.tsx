import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { layout } from './layout';
import { usePalette } from './use-palette';

export function useCardStyle(): ViewStyle[] {
  const palette = usePalette();
  return [layout.card, { backgroundColor: palette.surface, borderColor: palette.line }];
}

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[useCardStyle(), style]} {...rest} />;
}
