import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PILLS_HEIGHT } from './chip-row';
import { IconButton } from '../base/button';
import { Card } from '../base/card';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import { SPACE } from '@/config/theme';

/** In the north-west, where the island leaves the most sea and the card never reaches. */
export const ZoomButtons = memo(function ZoomButtons({
  onZoom,
}: {
  onZoom: (by: number) => void;
}): ReactNode {
  const { t } = useWords();
  const { line } = usePalette();
  return (
    <Card style={styles.buttons}>
      <IconButton icon="minus" label={t('map.zoomOut')} onPress={() => onZoom(-1)} />
      <View style={[styles.divider, { backgroundColor: line }]} />
      <IconButton icon="plus" label={t('map.zoomIn')} onPress={() => onZoom(1)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    top: PILLS_HEIGHT + SPACE.xs,
    left: SPACE.l,
    flexDirection: 'row',
    padding: 0,
    gap: 0,
  },
  divider: { width: 1, marginVertical: SPACE.s },
});
