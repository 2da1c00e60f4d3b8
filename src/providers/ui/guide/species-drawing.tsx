import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import type { SpeciesId } from '@/config/species';
import { RADIUS, SPACE } from '@/config/theme';

import { Carybdea } from './drawing-carybdea';
import { Cotylorhiza } from './drawing-cotylorhiza';
import { Pelagia } from './drawing-pelagia';
import { Physalia } from './drawing-physalia';
import { Rhizostoma } from './drawing-rhizostoma';

/** The animals' colours identify them, so the sea behind them is the same in light and dark. */
const SEA = '#0C3B57';

/** Each fills a square of 120 units. */
const DRAWINGS: Record<SpeciesId, () => ReactElement> = {
  'pelagia-noctiluca': Pelagia,
  'rhizostoma-pulmo': Rhizostoma,
  'cotylorhiza-tuberculata': Cotylorhiza,
  'carybdea-marsupialis': Carybdea,
  'physalia-physalis': Physalia,
};

/** Hidden from screen readers: the card beside it describes the animal. */
export function SpeciesDrawing({ id, size }: { id: SpeciesId; size: number | '100%' }): ReactElement {
  const Drawing = DRAWINGS[id];
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <Rect width={120} height={120} rx={18} fill={SEA} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Drawing />
      </G>
    </Svg>
  );
}

/** Several animals side by side in one stretch of sea. */
export function SpeciesBanner({ ids }: { ids: readonly SpeciesId[] }): ReactElement {
  return (
    <View testID="species-art" style={styles.banner}>
      {ids.map((id, index) => (
        <View key={id} style={[styles.animal, index % 2 === 0 && styles.deeper]}>
          <SpeciesDrawing id={id} size="100%" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xl,
    borderRadius: RADIUS.block,
    backgroundColor: SEA,
  },
  animal: { flex: 1, maxWidth: 132, aspectRatio: 1 },
  deeper: { marginTop: SPACE.xl },
});
