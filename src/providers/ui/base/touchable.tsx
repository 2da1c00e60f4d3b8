import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { usePressGuard } from './use-press-guard';
import { TOUCH_TARGET } from '@/config/theme';

/** Thumb-sized, shows that it is pressed, and ignores a double tap that was meant for something else. */
export function Touchable({
  style,
  onPress,
  ...rest
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactNode {
  const { ref, accepts } = usePressGuard();
  return (
    <Pressable
      ref={ref}
      role="button"
      onPress={(event) => accepts(event) && onPress?.(event)}
      onKeyDown={(event) => {
        // react-native-web lets the space bar press only buttons.
        if (rest.role !== 'radio' || event.nativeEvent.key !== ' ') return;
        event.preventDefault();
        onPress?.(event as never);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
