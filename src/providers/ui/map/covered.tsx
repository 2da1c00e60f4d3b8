import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { layout } from '../base/layout';
import { usePalette } from '../base/use-palette';

/** Lays `cover` over its children, which keep their state and size but leave sight, focus and screen readers. */
export function Covered({ cover, children }: { cover: ReactNode; children: ReactNode }): ReactNode {
  const { ground } = usePalette();
  const covered = Boolean(cover);
  return (
    <View style={layout.fill}>
      <View collapsable={false} aria-hidden={covered} style={[layout.fill, covered && styles.hidden]}>
        {children}
      </View>
      {covered && <View style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}>{cover}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { visibility: 'hidden' } as ViewStyle });
