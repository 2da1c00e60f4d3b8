import type { ReactNode } from 'react';
import { Switch as NativeSwitch, View } from 'react-native';

import { usePalette } from './use-palette';
import { useGuardedHandler } from './use-press-guard';

interface Props {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function Switch({ label, value, onValueChange }: Props): ReactNode {
  const { level, muted } = usePalette();
  const [onChange, touchWatch] = useGuardedHandler(onValueChange);
  return (
    <View {...touchWatch}>
      <NativeSwitch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: level.LOW.mark, false: muted }}
      />
    </View>
  );
}
