import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { BeachMap } from './beach-map';
import type { MapProps } from './map-props';
import { layout } from '../base/layout';
import { Text } from '../base/text';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import { LevelLabel } from '../level/level-mark';
import { ForecastFooter } from '../reading/data-notices';
import { LEVELS } from '@/config/model';
import { RADIUS, SPACE } from '@/config/theme';

interface Props extends MapProps {
  notices: ReactNode;
  preview: ReactNode;
}

export function MapPanel({ notices, preview, ...map }: Props): ReactNode {
  const { t } = useWords();
  const { sea } = usePalette();
  const scroller = useRef<ScrollViewInstance>(null);

  useEffect(() => {
    // On a small phone the card would open below the fold.
    if (map.selected) scroller.current?.scrollToEnd();
  }, [map.selected]);

  return (
    <ScrollView
      ref={scroller}
      contentContainerStyle={[layout.gutter, styles.panel]}
      keyboardShouldPersistTaps="handled"
    >
      {notices}
      <View
        accessible
        role="img"
        aria-label={t('map.picture', { beaches: map.pins.length })}
        style={[styles.map, { backgroundColor: sea }]}
      >
        <BeachMap {...map} />
      </View>
      <View style={[layout.wrap, styles.legend]}>
        {LEVELS.map((level) => (
          <LevelLabel key={level} level={level} />
        ))}
      </View>
      <View style={styles.below}>
        {preview || <Text style={styles.hint}>{t('map.hint')}</Text>}
        <ForecastFooter />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: SPACE.s },
  map: { flexGrow: 1, minHeight: 280, borderRadius: RADIUS.block, overflow: 'hidden' },
  legend: { justifyContent: 'center' },
  // Room for the card, so that the map does not move under the finger when one opens.
  below: { minHeight: 232, justifyContent: 'space-between' },
  hint: { paddingTop: SPACE.m },
});
