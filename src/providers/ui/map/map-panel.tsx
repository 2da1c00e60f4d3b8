import { type ReactNode, useEffect, useRef, useState } from 'react';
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
  const [fold, setFold] = useState(0);
  const [cardEnd, setCardEnd] = useState(0);

  useEffect(() => {
    // On a small phone the card would open below the fold.
    if (map.selected) scroller.current?.scrollTo({ y: Math.max(0, cardEnd + SPACE.s - fold) });
  }, [map.selected, cardEnd, fold]);

  return (
    <ScrollView
      ref={scroller}
      onLayout={({ nativeEvent }) => setFold(nativeEvent.layout.height)}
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
      <View
        // Measured afresh when the card opens: the web reports a change of size, but not of place.
        key={preview ? 'card' : 'hint'}
        style={styles.below}
        onLayout={({ nativeEvent }) => setCardEnd(nativeEvent.layout.y + nativeEvent.layout.height)}
      >
        {preview || <Text style={styles.hint}>{t('map.hint')}</Text>}
      </View>
      <ForecastFooter />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: SPACE.s },
  map: { flexGrow: 1, minHeight: 280, borderRadius: RADIUS.block, overflow: 'hidden' },
  legend: { justifyContent: 'center' },
  // Room for the card, so that the map does not move under the finger when one opens.
  below: { minHeight: 170 },
  hint: { paddingTop: SPACE.m },
});
