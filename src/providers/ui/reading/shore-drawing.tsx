import type { ReactNode } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import { FONTS } from '@/config/theme';
import type { ShoreSketch, SketchPoint } from '@/utils/geo/shore-sketch';
import { ARROW_PATHS, type Arrow, fanPath } from '@/utils/reading/sketch-marks';
import { formatLength } from '@/utils/text/format';

/** The drawing's own units. */
const BOX = 100;
const SCALE_BAR = 25;

const pathOf = (points: readonly SketchPoint[]): string =>
  `M${points.map(([x, y]) => `${(x * BOX).toFixed(1)} ${(y * BOX).toFixed(1)}`).join('L')}`;

interface Props {
  sketch: ShoreSketch;
  facingDeg: number;
  arrows: readonly Arrow[];
}

/** The real shore with north up, the side from which weather counts, and the weather that does. */
export function ShoreDrawing({ sketch: { land, beach, spot, widthM }, facingDeg, arrows }: Props): ReactNode {
  const words = useWords();
  const palette = usePalette();
  // The notes go on the landward side, clear of the arrows.
  const notesY = facingDeg > 90 && facingDeg < 270 ? 10 : BOX - 5;
  const [scaleX, northX] = facingDeg < 180 ? [5, BOX - 14] : [BOX - 5 - SCALE_BAR, 7];
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${BOX} ${BOX}`}>
      <G transform={`translate(${spot[0] * BOX} ${spot[1] * BOX}) rotate(${facingDeg})`}>
        <Path d={fanPath(BOX * 1.5)} fill={palette.accent} opacity={0.17} />
      </G>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={land.map((outline) => `${pathOf(outline)}Z`).join('')}
          fill={palette.ground}
          stroke={palette.shore}
          strokeWidth={0.8}
        />
        <Path d={pathOf(beach)} stroke={palette.ink} strokeWidth={2.6} />
        {arrows.map(({ kind, fromDeg, aside }) => (
          <Path
            key={kind}
            testID={`arrow-${kind}`}
            d={ARROW_PATHS[kind]}
            transform={`translate(${spot[0] * BOX} ${spot[1] * BOX}) rotate(${fromDeg}) translate(${aside} -6)`}
            stroke={palette.accent}
            strokeWidth={1.8}
          />
        ))}
      </G>
      <G fill={palette.muted} fontFamily={FONTS.regular} fontSize={7.5}>
        <Path
          d={`M${northX} ${notesY}v-6m-2 2l2 -2l2 2M${scaleX} ${notesY - 1}v2h${SCALE_BAR}v-2`}
          fill="none"
          stroke={palette.muted}
          strokeWidth={0.7}
        />
        <SvgText x={northX + 4} y={notesY}>
          N
        </SvgText>
        <SvgText x={scaleX + SCALE_BAR / 2} y={notesY - 1.5} textAnchor="middle">
          {formatLength((widthM * SCALE_BAR) / BOX, words)}
        </SvgText>
      </G>
    </Svg>
  );
}
