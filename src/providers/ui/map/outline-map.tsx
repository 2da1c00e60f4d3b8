import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { DRAWING_ORDER, MAP_MARGIN, type MapProps } from './map-props';
import { usePalette } from '../base/use-palette';
import { useSize } from '../base/use-size';
import { LEVEL_SHAPES } from '../level/shapes';
import { BEACHES } from '@/config/beaches';
import { OUTLINE } from '@/config/outline';
import { fitProjection, type Projection } from '@/utils/map/projection';

const Island = memo(function Island({ projection }: { projection: Projection }) {
  const { land, shore } = usePalette();
  const rings = OUTLINE.map((ring) =>
    ring.map(([lon, lat]) => {
      const { x, y } = projection.toPixel({ lat, lon });
      return `${x} ${y}`;
    }),
  );
  return (
    <Path
      d={rings.map((ring) => `M${ring.join('L')}z`).join('')}
      fill={land}
      stroke={shore}
      strokeLinejoin="round"
    />
  );
});

/** One path for each level, not a view for each pin. */
const Pins = memo(function Pins({ pins, projection }: Pick<MapProps, 'pins'> & { projection: Projection }) {
  const palette = usePalette();
  const radius = pins.length === BEACHES.length ? 4 : 6;
  return DRAWING_ORDER.map((level) => {
    const shapes = pins
      .filter((pin) => pin.level === level)
      .map(({ beach }) => projection.toPixel(beach))
      .map(({ x, y }) => LEVEL_SHAPES[level](x, y, radius));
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

export function OutlineMap({ pins, bounds, selected, onPick }: MapProps): ReactNode {
  const palette = usePalette();
  const [size, measured] = useSize();
  const projection = useMemo(
    () => size && fitProjection(bounds, size.width, size.height, MAP_MARGIN),
    [bounds, size],
  );
  const ring = selected && projection?.toPixel(selected);

  return (
    <View
      testID="outline-map"
      style={StyleSheet.absoluteFill}
      {...measured}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        projection && onPick(projection.toPoint({ x: nativeEvent.locationX, y: nativeEvent.locationY }))
      }
    >
      {size && projection && (
        <Svg width={size.width} height={size.height} style={styles.picture}>
          <Island projection={projection} />
          <Pins pins={pins} projection={projection} />
          {ring && (
            <Circle cx={ring.x} cy={ring.y} r={13} fill="none" stroke={palette.ink} strokeWidth={2.5} />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
