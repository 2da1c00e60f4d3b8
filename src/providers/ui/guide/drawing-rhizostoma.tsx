import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

const BACK_CLUBS = 'M43 80l-6 17M54 82l-2 20M66 82l2 20M77 80l6 17';
const FRONT_CLUBS = 'M48 82l-4 21M57 84l-1 24M63 84l1 24M72 82l4 21';
const FRILLS =
  'M44 56c-7 2-7 9-3 11-7 3-6 11 0 12-1 7 8 9 11 5 3 6 13 6 16 0 3 4 12 2 11-5 6-1 7-9 0-12 4-2 4-9-3-11Z';
const FOLDS = 'M51 64q-4 4 0 8t0 8M60 65q-3 4 0 9t0 9M69 64q4 4 0 8t0 8';

/** A tall milky bell with a violet rim over eight thick fused arms, and no tentacles. */
export function Rhizostoma(): ReactElement {
  return (
    <G>
      <Path d={BACK_CLUBS} stroke="#8FB2D6" strokeWidth={5.5} />
      <Path d={FRONT_CLUBS} stroke="#CFE2F2" strokeWidth={5.5} />
      <Path d={FRILLS} fill="#DCE9F4" />
      <Path d={FOLDS} stroke="#9DB9D8" strokeWidth={1.4} />
      <Path d="M26 54C24 28 39 11 60 11s36 17 34 43c-18 8-50 8-68 0Z" fill="#EEF5FB" />
      <Path d="M76 17c11 8 16 21 15 37l-11 3c3-15 2-29-4-40Z" fill="#D5E5F4" />
      <Path d="M26 54c18 8 50 8 68 0" stroke="#8257D6" strokeWidth={4.5} />
    </G>
  );
}
