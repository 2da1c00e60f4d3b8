import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';
import { usePalette } from './use-palette';
import { RADIUS, SPACE } from '@/config/theme';

interface Props {
  icon?: IconName;
  title?: string;
  text?: string;
  testID?: string;
  /** Buttons that deal with it. */
  children?: ReactNode;
}

/** Screen readers say its title and text when they appear or change. */
export function Notice({ icon = 'info', title, text, testID, children }: Props): ReactNode {
  useAnnouncement([title, text].filter(Boolean).join('\n'));
  return (
    <View
      testID={testID}
      role="status"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: usePalette().tint }]}
    >
      <View style={layout.row}>
        <Icon name={icon} size={18} />
        <View style={layout.fill}>
          {title && (
            <Text variant="small" bold>
              {title}
            </Text>
          )}
          {text && <Text variant="small">{text}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    gap: SPACE.s,
  },
});
