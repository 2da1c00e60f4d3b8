import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Heading, Text } from './text';
import { usePalette } from './use-palette';
import { RADIUS, SPACE } from '@/config/theme';

interface Props {
  icon: IconName;
  title?: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills the place of content that is not there. */
export function Message({ icon, title, text, children }: Props): ReactNode {
  return (
    <View style={styles.message}>
      <View style={[styles.disc, { backgroundColor: usePalette().tint }]}>
        <Icon name={icon} size={36} />
      </View>
      {title && <Heading style={styles.centred}>{title}</Heading>}
      {text && (
        <Text muted style={styles.centred}>
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: SPACE.xl, gap: SPACE.m },
  disc: { alignSelf: 'center', padding: SPACE.xl, borderRadius: RADIUS.round },
  centred: { textAlign: 'center' },
});
