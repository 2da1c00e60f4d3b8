import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { usePalette } from '../base/use-palette';
import type { ReportType } from '@/config/model';
import { FLAG_COLORS } from '@/config/theme';

const CLOTHS: Partial<Record<ReportType, string>> = {
  FLAG_GREEN: FLAG_COLORS.green,
  FLAG_YELLOW: FLAG_COLORS.yellow,
  FLAG_RED: FLAG_COLORS.red,
  FLAG_JELLYFISH: FLAG_COLORS.white,
};

const BELL = 'M5 14a9 9 0 0 1 18 0z';
const TENTACLES = [9, 14, 19].map((x) => `M${x} 14q-2 3 0 5.5t0 5.5`).join('');

function Jellyfish({
  color,
  filled,
  transform,
}: {
  color: string;
  filled?: boolean;
  transform?: string;
}): ReactNode {
  return (
    <G stroke={color} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" transform={transform}>
      <Path d={BELL} fill={filled ? color : 'none'} />
      <Path d={TENTACLES} fill="none" />
    </G>
  );
}

/** Drawn here because the jellyfish flag, white with two purple jellyfish, is in no icon font. */
export function ReportIcon({ type }: { type: ReportType }): ReactNode {
  const { muted, accent } = usePalette();
  const cloth = CLOTHS[type];
  return (
    <View aria-hidden>
      <Svg width={28} height={28} viewBox="0 0 28 28">
        {cloth && (
          <Path d="M3 27V3h23v16H3" fill={cloth} stroke={muted} strokeWidth={1.25} strokeLinejoin="round" />
        )}
        {type === 'FLAG_JELLYFISH' &&
          [3.5, 13].map((x) => (
            <Jellyfish
              key={x}
              filled
              color={FLAG_COLORS.purple}
              transform={`translate(${x} 4.5) scale(0.44)`}
            />
          ))}
        {!cloth && <Jellyfish color={accent} filled={type === 'JELLYFISH_SEEN'} />}
        {type === 'NO_JELLYFISH' && (
          <Path d="M3 25L25 3" stroke={accent} strokeWidth={2} strokeLinecap="round" />
        )}
      </Svg>
    </View>
  );
}
