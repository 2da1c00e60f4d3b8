import Mapbox, { type MapState } from '@rnmapbox/maps';
import { type ComponentRef, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapProps } from './map-props';
import { MapboxLayers } from './mapbox-layers';
import type { Scheme } from './pin-images';
import { layout } from '../base/layout';
import { useGuardedHandler } from '../base/use-press-guard';
import { MAPBOX_TOKEN } from '@/config/environment';
import { type Camera, ISLAND_BOUNDS, MAX_ZOOM } from '@/utils/map/camera';
import { pinAt } from '@/utils/map/pins';

// On import, so that both are set before any map mounts.
void Mapbox.setAccessToken(MAPBOX_TOKEN ?? null);
Mapbox.setTelemetryEnabled(false);

const EASE_MS = 250;
/** Below what the smallest view needs for the whole island. */
const MIN_ZOOM = 6;
const LIMITS = {
  ne: [ISLAND_BOUNDS.east, ISLAND_BOUNDS.north],
  sw: [ISLAND_BOUNDS.west, ISLAND_BOUNDS.south],
};

const stopAt = ({ lat, lon, zoom }: Camera): { centerCoordinate: number[]; zoomLevel: number } => ({
  centerCoordinate: [lon, lat],
  zoomLevel: zoom,
});

export interface MapboxMapProps extends MapProps {
  scheme: Scheme;
  loaded: boolean;
  onLoaded: () => void;
  /** Mapbox handles its own gestures, and tells where they took it. */
  onCameraChange: (camera: Camera) => void;
}

/** Never centred on the user, since the tiles asked for would tell Mapbox where they are. */
export function MapboxMap(props: MapboxMapProps): ReactNode {
  const { pins, seen, selected, user, camera, scheme, loaded, onLoaded, onCameraChange, onPick } = props;
  const [start] = useState(() => stopAt(camera));
  const [reported] = useState(() => new WeakSet<Camera>());
  const control = useRef<ComponentRef<typeof Mapbox.Camera>>(null);

  useEffect(() => {
    // Sending Mapbox its own position back would stop a fling. MapView mounts its children only once laid out.
    if (!reported.has(camera))
      control.current?.setCamera({ ...stopAt(camera), animationDuration: loaded ? EASE_MS : 0 });
  }, [camera, reported, loaded]);

  const follow = useCallback(
    ({ properties: { center, zoom } }: MapState) => {
      if (!loaded) return;
      const next = { lon: center[0]!, lat: center[1]!, zoom };
      reported.add(next);
      onCameraChange(next);
    },
    [loaded, reported, onCameraChange],
  );

  const [onPress, touchWatch] = useGuardedHandler(({ geometry }: GeoJSON.Feature<GeoJSON.Point>) => {
    const tap = { lon: geometry.coordinates[0]!, lat: geometry.coordinates[1]! };
    onPick(pinAt(tap, pins, camera.zoom)?.beach);
  });

  return (
    <View style={StyleSheet.absoluteFill} {...touchWatch}>
      <Mapbox.MapView
        testID="mapbox-map"
        style={layout.fill}
        styleURL={scheme === 'dark' ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        // Or Android gives a vertical drag to the page around the map.
        requestDisallowInterceptTouchEvent
        onDidFinishLoadingMap={onLoaded}
        onCameraChanged={follow}
        onPress={onPress}
      >
        <Mapbox.Camera
          ref={control}
          defaultSettings={start}
          minZoomLevel={MIN_ZOOM}
          maxZoomLevel={MAX_ZOOM}
          maxBounds={LIMITS}
        />
        <MapboxLayers
          {...{ pins, seen, selected, user, scheme }}
          roughZoom={Math.floor(camera.zoom * 2) / 2}
        />
      </Mapbox.MapView>
    </View>
  );
}
