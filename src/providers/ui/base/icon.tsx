import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from './use-palette';

export type IconName = keyof typeof Feather.glyphMap;

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({
  name,
  size = 20,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={color ?? palette.accent} />
    </View>
  );
}
