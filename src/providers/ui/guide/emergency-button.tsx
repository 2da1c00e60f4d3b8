import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../base/icon';
import { layout } from '../base/layout';
import { Notice } from '../base/notice';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { useWords } from '../base/use-words';
import { EMERGENCY_NUMBER as number } from '@/config/island';
import { RADIUS, RESCUE, SPACE, TOUCH_TARGET } from '@/config/theme';

export interface EmergencyCall {
  open: () => void;
  failed: boolean;
}

/** No other button has its colour, shape or size. */
export function EmergencyButton({ open, failed }: EmergencyCall): ReactNode {
  const { t } = useWords();
  const label = t('firstAid.call', { number });
  return (
    <>
      {failed && <Notice icon="phone-off" title={t('firstAid.callFailed', { number })} />}
      <Touchable aria-label={label} onPress={open} style={[layout.row, styles.button]}>
        <View style={styles.disc}>
          <Icon name="phone-call" size={22} color={RESCUE.fill} />
        </View>
        <Text variant="barTitle" color={RESCUE.onFill} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    gap: SPACE.m,
    padding: SPACE.s,
    borderRadius: RADIUS.round,
    backgroundColor: RESCUE.fill,
  },
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: RESCUE.onFill,
  },
  label: { flexShrink: 1 },
});
