import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

const BELL = 'M38 53C36 42 36 30 39 22c2-6 9-9 21-9s19 3 21 9c3 8 3 20 1 31-12 5-32 5-44 0Z';
const EDGES = 'M48 56c-2-10-2-24 0-33M72 56c2-10 2-24 0-33M39 22q21 4 42 0';
const CORNER_STALKS = 'M38 53l-6 10M48 56l-2 10M72 56l2 10M82 53l6 10';
const TENTACLES = 'M32 63c-8 14 3 26-9 43M46 66c-5 15 6 27-2 45M74 66c5 15-5 27 3 45M88 63c8 14-3 26 9 43';

/** A small clear cube with one thin tentacle at each corner, and no arms. */
export function Carybdea(): ReactElement {
  return (
    <G>
      <Path d={TENTACLES} stroke="#EBD3DF" strokeWidth={1.3} />
      <Path d={CORNER_STALKS} stroke="#A9DCF0" strokeWidth={3.4} />
      <Path d={BELL} fill="#A9DCF0" fillOpacity={0.3} stroke="#CDEEFA" strokeWidth={1.6} />
      <Path d={EDGES} stroke="#CDEEFA" strokeOpacity={0.7} strokeWidth={1.1} />
      <Path d="M54 30v14" stroke="#FFFFFF" strokeOpacity={0.5} strokeWidth={2} />
    </G>
  );
}
