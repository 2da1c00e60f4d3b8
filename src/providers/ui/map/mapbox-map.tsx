import Mapbox from '@rnmapbox/maps';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DRAWING_ORDER, MAP_MARGIN, type MapProps } from './map-props';
import { usePalette } from '../base/use-palette';
import { MAPBOX_TOKEN } from '@/config/environment';
import type { Level, Point } from '@/config/model';

// On import, so that both are set before any map mounts.
void Mapbox.setAccessToken(MAPBOX_TOKEN ?? null);
Mapbox.setTelemetryEnabled(false);

const GLYPHS: Record<Level, string> = { LOW: '●', WATCH: '▲', ELEVATED: '◆', NONE: '■' };
const PADDING = {
  paddingTop: MAP_MARGIN,
  paddingBottom: MAP_MARGIN,
  paddingLeft: MAP_MARGIN,
  paddingRight: MAP_MARGIN,
};

function feature({ lat, lon }: Point, properties = {}): GeoJSON.Feature<GeoJSON.Point> {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

const collection = (features: GeoJSON.Feature[]): GeoJSON.FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

export interface MapboxMapProps extends MapProps {
  onLoaded: () => void;
  onFailed: () => void;
}

/** Never centred on the user, since the tiles asked for would tell Mapbox where they are. */
export function MapboxMap({ pins, bounds, selected, onPick, onLoaded, onFailed }: MapboxMapProps): ReactNode {
  const palette = usePalette();
  const dark = useColorScheme() === 'dark';
  const camera = useMemo(
    () => ({ ne: [bounds.east, bounds.north], sw: [bounds.west, bounds.south] }),
    [bounds],
  );
  const shape = useMemo(
    () =>
      collection(
        pins.map(({ beach, level }) =>
          feature(beach, {
            ...palette.level[level],
            glyph: GLYPHS[level],
            order: DRAWING_ORDER.indexOf(level),
          }),
        ),
      ),
    [pins, palette],
  );

  return (
    <Mapbox.MapView
      testID="mapbox-map"
      style={StyleSheet.absoluteFill}
      styleURL={dark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      onDidFinishLoadingMap={onLoaded}
      onMapLoadingError={onFailed}
      onPress={({ geometry: { coordinates } }) => onPick({ lon: coordinates[0]!, lat: coordinates[1]! })}
    >
      <Mapbox.Camera
        defaultSettings={{ bounds: camera, padding: PADDING }}
        bounds={camera}
        padding={PADDING}
        animationDuration={300}
      />
      <Mapbox.ShapeSource id="pins" shape={shape}>
        <Mapbox.SymbolLayer
          id="pin-shapes"
          style={{
            textField: ['get', 'glyph'],
            textColor: ['get', 'mark'],
            textHaloColor: ['get', 'edge'],
            textHaloWidth: 1,
            textAllowOverlap: true,
            symbolSortKey: ['get', 'order'],
          }}
        />
      </Mapbox.ShapeSource>
      <Mapbox.ShapeSource id="selection" shape={collection(selected ? [feature(selected)] : [])}>
        <Mapbox.CircleLayer
          id="selection-ring"
          style={{
            circleRadius: 13,
            circleOpacity: 0,
            circleStrokeWidth: 2.5,
            circleStrokeColor: palette.ink,
          }}
        />
      </Mapbox.ShapeSource>
    </Mapbox.MapView>
  );
}
