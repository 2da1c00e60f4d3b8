import { memo, type ReactNode } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';

import { USER_DOT } from './map-props';
import { typeStyle } from '../base/text';
import { usePalette } from '../base/use-palette';
import { LEVEL_SHAPES, SEEN_PATH } from '../level/shapes';
import type { Beach } from '@/config/model';
import { OUTLINE } from '@/config/outline';
import { placeSeenBadges, placeTowns, SEEN_BADGE, TOWN_FONT_SIZE, type TownLabel } from '@/utils/map/labels';
import { DRAWING_ORDER, type Pin, pinRadius } from '@/utils/map/pins';
import { type Pixel, toPixel } from '@/utils/map/projection';

// Each layer is a few paths that depend on the zoom but not on the pan, which is one transform around them.

interface AtZoom {
  zoom: number;
}

/** A pixel at this zoom is 7 m, finer than the outline, so whole numbers are enough. */
const ISLAND_ZOOM = 13;
const ISLAND_PATH = OUTLINE.map((ring) => {
  const corners = ring.map(([lon, lat]) => toPixel({ lat, lon }, ISLAND_ZOOM));
  return `M${corners.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join('L')}z`;
}).join('');

const toEighth = (value: number): number => Math.round(value * 8) / 8;
const discs = (middles: readonly Pixel[], radius: number): string =>
  middles.map(({ x, y }) => LEVEL_SHAPES.LOW(toEighth(x), toEighth(y), radius)).join('');

export const Island = memo(function Island({ zoom }: AtZoom): ReactNode {
  const { land, shore } = usePalette();
  const scale = 2 ** (zoom - ISLAND_ZOOM);
  return (
    <Path
      d={ISLAND_PATH}
      transform={[scale, 0, 0, scale, 0, 0]}
      fill={land}
      stroke={shore}
      strokeWidth={1 / scale}
      strokeLinejoin="round"
    />
  );
});

function Towns({ towns }: { towns: readonly TownLabel[] }): ReactNode {
  const { muted } = usePalette();
  const dots = towns.map(({ dot }) => dot);
  return (
    <G
      fill={muted}
      fontFamily={typeStyle('caption').fontFamily}
      fontSize={TOWN_FONT_SIZE}
      textAnchor="middle"
    >
      <Path d={discs(dots, 1.5)} />
      {towns.map(({ name, label }) => (
        <Text key={name} x={label.x} y={label.y + TOWN_FONT_SIZE / 3}>
          {name}
        </Text>
      ))}
    </G>
  );
}

function SeenBadges({ middles }: { middles: readonly Pixel[] }): ReactNode {
  const { surface, ink } = usePalette();
  const { radius, edge, glyphScale, glyphMiddle, glyphStroke } = SEEN_BADGE;
  const toCorner = (middle: number): number => toEighth(middle / glyphScale - glyphMiddle);
  return (
    <>
      <Path testID="seen-badges" d={discs(middles, radius)} fill={surface} stroke={ink} strokeWidth={edge} />
      <Path
        d={middles.map(({ x, y }) => `M${toCorner(x)} ${toCorner(y)}${SEEN_PATH}`).join('')}
        transform={[glyphScale, 0, 0, glyphScale, 0, 0]}
        fill="none"
        stroke={ink}
        strokeWidth={glyphStroke}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

export const Labels = memo(function Labels({ seen, zoom }: AtZoom & { seen: readonly Beach[] }): ReactNode {
  const badges = placeSeenBadges(seen, zoom);
  return (
    <>
      <Towns towns={placeTowns(zoom, badges)} />
      {badges.length > 0 && <SeenBadges middles={badges.map(({ middle }) => middle)} />}
    </>
  );
});

export const Pins = memo(function Pins({ pins, zoom }: AtZoom & { pins: readonly Pin[] }): ReactNode {
  const palette = usePalette();
  const radius = pinRadius(zoom);
  return DRAWING_ORDER.map((level) => {
    const shapes = pins
      .filter((pin) => pin.level === level)
      .map(({ beach }) => toPixel(beach, zoom))
      .map(({ x, y }) => LEVEL_SHAPES[level](toEighth(x), toEighth(y), radius));
    const { mark, edge } = palette.level[level];
    return (
      shapes.length > 0 && (
        <Path
          key={level}
          testID={`pins-${level}`}
          d={shapes.join('')}
          fill={mark}
          stroke={edge}
          strokeWidth={0.75}
          strokeLinejoin="round"
        />
      )
    );
  });
});

export function UserDot({ x, y }: Pixel): ReactNode {
  const { ink, surface } = usePalette();
  const { radius, edge, haloRadius, haloOpacity } = USER_DOT;
  return (
    <>
      <Circle cx={x} cy={y} r={haloRadius} fill={ink} fillOpacity={haloOpacity} />
      <Circle cx={x} cy={y} r={radius + edge / 2} fill={ink} stroke={surface} strokeWidth={edge} />
    </>
  );
}
