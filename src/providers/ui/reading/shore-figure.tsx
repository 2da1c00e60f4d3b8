import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ShoreDrawing } from './shore-drawing';
import { layout } from '../base/layout';
import { Text } from '../base/text';
import { withTextScale } from '../base/text-scale';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import type { Beach, Reason } from '@/config/model';
import { RADIUS, SPACE } from '@/config/theme';
import type { ShoreSketch } from '@/utils/geo/shore-sketch';
import { ARROW_PATHS, arrowsFor } from '@/utils/reading/sketch-marks';
import { capitalise, compassPoint } from '@/utils/text/format';

/** Undefined while the island's shores load, and null in a browser that could not fetch them. */
function useShoreSketch(beachId: string): ShoreSketch | null | undefined {
  const [sketch, setSketch] = useState<ShoreSketch | null>();
  useEffect(() => {
    import('@/utils/geo/shore-sketch').then(
      ({ shoreSketchOf }) => setSketch(shoreSketchOf(beachId)),
      () => setSketch(null),
    );
  }, [beachId]);
  return sketch;
}

/** Shows why neighbouring coves differ: which way this one faces, and what comes in from there. */
export function ShoreFigure({ beach, reasons }: { beach: Beach; reasons: readonly Reason[] }): ReactNode {
  const { t } = useWords();
  const { tint, line, accent } = usePalette();
  const sketch = useShoreSketch(beach.id);
  const arrows = arrowsFor(reasons);
  return (
    <View style={[layout.wrap, styles.figure]}>
      {sketch !== null && (
        <View
          aria-hidden
          testID="sketch"
          style={[styles.frame, { backgroundColor: tint, borderColor: line }]}
        >
          {sketch && <ShoreDrawing sketch={sketch} facingDeg={beach.facingDeg} arrows={arrows} />}
        </View>
      )}
      <View style={[layout.tight, styles.caption]}>
        <Text variant="small" bold>
          {t('beach.facing', { faces: t(`faces.${compassPoint(beach.facingDeg)}`) })}
        </Text>
        <Text variant="small" muted>
          {t('beach.facingRule')}
        </Text>
        {sketch !== null &&
          arrows.map(({ kind }) => (
            <View key={kind} aria-hidden style={layout.row}>
              <Svg width={34} height={12} viewBox="-32 -6 34 12">
                <Path
                  d={ARROW_PATHS[kind]}
                  transform="rotate(-90)"
                  fill="none"
                  stroke={accent}
                  strokeWidth={1.8}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              </Svg>
              <Text variant="small">{capitalise(t(`reason.kind.${kind}`))}</Text>
            </View>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { marginTop: SPACE.xs, columnGap: SPACE.l, rowGap: SPACE.s },
  frame: { width: 144, height: 144, borderRadius: RADIUS.control, borderWidth: 1, overflow: 'hidden' },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: withTextScale(125, 'small') },
});
