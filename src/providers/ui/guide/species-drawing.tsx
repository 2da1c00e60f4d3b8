import type { ReactElement } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

import type { SpeciesId } from '@/config/species';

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

/** Hidden from screen readers: the card beside it gives the name. */
export function SpeciesDrawing({ id, size }: { id: SpeciesId; size: number }): ReactElement {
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
