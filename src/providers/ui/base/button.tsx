import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';
import { usePalette } from './use-palette';
import { RADIUS, SPACE } from '@/config/theme';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  primary?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, icon, primary, style, ...rest }: Props): ReactNode {
  const palette = usePalette();
  const color = primary ? palette.onAccent : palette.accent;
  const colors = { backgroundColor: primary ? palette.accent : palette.surface, borderColor: palette.accent };
  return (
    <Touchable aria-label={label} style={[layout.row, styles.button, colors, style]} {...rest}>
      {icon && <Icon name={icon} color={color} />}
      <Text variant="button" color={color} style={[layout.shrink, styles.label]}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  ...rest
}: Pick<Props, 'label' | 'onPress' | 'disabled'> & { icon: IconName }): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.iconButton} {...rest}>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: 48,
    maxWidth: '100%',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  label: { textAlign: 'center' },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});
