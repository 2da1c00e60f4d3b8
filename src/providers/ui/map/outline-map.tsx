import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { type MapProps, RING } from './map-props';
import { Island, Labels, Pins, UserDot } from './outline-layers';
import { useGestures } from './use-gestures';
import { useWheel } from './use-wheel';
import { usePalette } from '../base/use-palette';
import { usePressGuard } from '../base/use-press-guard';
import { fromView, type Move, type Size, viewOffset } from '@/utils/map/camera';
import { pinAt, pinRadius } from '@/utils/map/pins';
import { toPixel } from '@/utils/map/projection';

export interface OutlineMapProps extends MapProps {
  size: Size;
  onMove: (move: Move) => void;
  /** Tells whether a finger is on the map, since iOS would scroll the page around it as well. */
  onHold: (held: boolean) => void;
}

export function OutlineMap(props: OutlineMapProps): ReactNode {
  const { pins, seen, selected, user, camera, size, onMove, onHold, onPick } = props;
  const { zoom } = camera;
  const { sea, ink } = usePalette();
  const { ref, accepts } = usePressGuard();
  const gestures = useGestures(onMove, (at, event) => {
    if (accepts(event)) onPick(pinAt(fromView(at, camera, size), pins, zoom)?.beach);
  });
  useWheel(ref, onMove);

  const pan = viewOffset(camera, size);
  const ring = selected && toPixel(selected, zoom);
  return (
    <View
      ref={ref}
      testID="outline-map"
      style={[StyleSheet.absoluteFill, styles.surface, { backgroundColor: sea }]}
      onTouchStart={() => onHold(true)}
      onTouchEnd={() => onHold(false)}
      onTouchCancel={() => onHold(false)}
      {...gestures}
    >
      <View style={styles.picture}>
        <Svg width={size.width} height={size.height}>
          <G testID="map-pan" transform={[1, 0, 0, 1, pan.x, pan.y]}>
            <Island zoom={zoom} />
            {user && (
              <G testID="user-dot">
                <UserDot {...toPixel(user, zoom)} />
              </G>
            )}
            <Labels seen={seen} zoom={zoom} />
            <Pins pins={pins} zoom={zoom} />
            {ring && (
              <Circle
                testID="selection-ring"
                cx={ring.x}
                cy={ring.y}
                r={pinRadius(zoom) + RING.gap}
                fill="none"
                stroke={ink}
                strokeWidth={RING.width}
              />
            )}
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // For browsers, which would otherwise scroll, zoom the page or select the towns' names.
  surface: { touchAction: 'none', userSelect: 'none' } as ViewStyle,
  picture: { pointerEvents: 'none' },
});
