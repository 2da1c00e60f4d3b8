import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

const TENTACLES = [
  'M32 47C20 64 30 80 17 102',
  'M38 49C30 68 38 86 28 109',
  'M45 50C40 70 45 90 39 112',
  'M56 50C55 74 53 92 55 112',
  'M64 50C65 74 68 92 66 112',
  'M75 50C81 70 76 90 83 112',
  'M82 49C91 68 83 86 94 108',
  'M88 47C101 64 91 80 104 100',
].join('');
const OUTER_ARMS = 'M52 48c-7 9 2 13-3 21s2 12-3 22M68 48c7 9-2 13 3 21s-2 12 4 21';
const INNER_ARMS = 'M57 48c-4 9 3 14-1 23s3 15-1 27M63 48c4 9-2 14 2 23s-3 14 0 25';
const WARTS =
  'M46 23h.1M57 18h.1M69 20h.1M77 28h.1M39 33h.1M51 30h.1M63 28h.1M70 36h.1M82 38h.1M45 40h.1M58 38h.1';

/** A warty mauve dome, four long thick arms and eight fine tentacles. */
export function Pelagia(): ReactElement {
  return (
    <G>
      <Path d={TENTACLES} stroke="#F3B6DD" strokeWidth={0.9} />
      <Path d={OUTER_ARMS} stroke="#C973B8" strokeWidth={5} />
      <Path d={INNER_ARMS} stroke="#EDA6D6" strokeWidth={5} />
      <Path
        d="M29 45q4 9 8.9 3 4.4 7 8.8 1 4.4 7 8.9 1 4.4 6 8.8 0 4.5 6 8.9-1 4.4 6 8.8-1 4.9 6 8.9-3Z"
        fill="#C973B8"
      />
      <Path d="M29 45C29 25 42 12 60 12s31 13 31 33c-18 4-44 4-62 0Z" fill="#E79BD0" />
      <Path d={WARTS} stroke="#9C3F8F" strokeWidth={3.2} />
    </G>
  );
}
