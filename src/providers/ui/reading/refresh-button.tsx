import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../base/icon';
import type { Refresh } from '../base/screen';
import { Touchable } from '../base/touchable';
import { useWords } from '../base/use-words';

/** For those who cannot pull to refresh: a browser, a screen reader, the map. */
export function RefreshButton({ refreshing, onRefresh, color }: Refresh & { color?: string }): ReactNode {
  const { t } = useWords();
  return (
    <Touchable aria-label={t('data.refresh')} disabled={refreshing} onPress={onRefresh} style={styles.button}>
      <Icon name="refresh-cw" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
