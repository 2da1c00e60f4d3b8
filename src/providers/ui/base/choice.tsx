import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCardStyle } from './card';
import { Icon } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';
import { usePalette } from './use-palette';
import { SPACE } from '@/config/theme';

interface Props {
  label: string;
  checked: boolean;
  onPress: () => void;
  picture?: ReactNode;
}

/** One option of a radio group. */
export function Choice({ label, checked, onPress, picture }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={[
        useCardStyle(),
        layout.row,
        styles.choice,
        checked && { borderColor: palette.accent, backgroundColor: palette.tint },
      ]}
    >
      {picture}
      <Text bold={checked} style={layout.fill}>
        {label}
      </Text>
      <Icon name={checked ? 'check-circle' : 'circle'} color={checked ? palette.accent : palette.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ choice: { minHeight: 48, paddingVertical: SPACE.s, gap: SPACE.m } });
