import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

const SKY = 'M0 18A18 18 0 0 1 18 0h84a18 18 0 0 1 18 18v29q-10-4-20 0t-20 0-20 0-20 0-20 0-20 0Z';
const LONG_TENTACLES =
  'M54 52c-7 12 3 20-5 32s0 16-8 27M66 52c-4 14 5 22-1 35s2 15-3 25M77 52c4 12-3 20 4 31s-1 16 4 25';
const FINE_TENTACLES =
  'M48 52c-8 10-3 18-12 28s-4 12-10 18M60 52c-4 14 2 24-4 36s0 12-3 18M72 52c1 14-2 22 2 32s-2 14 0 20M82 51c8 10 3 18 11 28';
const POLYPS = 'M47 49l-2 8M54 50l-1 10M61 50v9M68 50v11M75 50l1 9M81 48l3 8';
const CREST = 'M34 33c0-7 4-11 9-10 1-7 7-9 11-6 3-6 10-6 13-1 5-3 11 0 11 5 6 0 9 5 8 12Z';
const FLOAT = 'M18 33c9 2 16-4 34-5 20-1 41 1 43 12 1 9-14 12-33 12-24 0-35-7-44-19Z';

/** A violet float above the water, with long blue tentacles below. */
export function Physalia(): ReactElement {
  return (
    <G>
      <Path d={SKY} fill="#B4D9EA" />
      <Path d={FINE_TENTACLES} stroke="#A48CF2" strokeWidth={1.1} />
      <Path d={LONG_TENTACLES} stroke="#6E9BFF" strokeWidth={2} />
      <Path d={POLYPS} stroke="#5F7FEA" strokeWidth={5} />
      <Path d={CREST} fill="#DDA3E4" stroke="#C2529F" strokeWidth={1.6} />
      <Path d="M43 23l3 7M54 17l2 12M67 16l-1 13M78 21l-3 9" stroke="#C2529F" strokeWidth={1} />
      <Path d={FLOAT} fill="#8A6FE0" />
      <Path d="M44 35q18-4 36 0" stroke="#CBBDF7" strokeWidth={2.4} />
    </G>
  );
}
