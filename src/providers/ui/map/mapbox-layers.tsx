import Mapbox from '@rnmapbox/maps';
import { memo, type ReactNode, useMemo } from 'react';

import { type MapContent, RING, USER_DOT } from './map-props';
import { PIN_IMAGES, type Scheme } from './pin-images';
import type { Point } from '@/config/model';
import { PALETTES } from '@/config/theme';
import { placeSeenBadges } from '@/utils/map/labels';
import { DRAWING_ORDER, LARGEST_PIN, SMALLEST_PIN } from '@/utils/map/pins';

function feature({ lat, lon }: Point, properties = {}): GeoJSON.Feature<GeoJSON.Point> {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

const collection = (features: GeoJSON.Feature[]): GeoJSON.FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

/** A value that follows the pins' radius as the map zooms. */
function withPinRadius(valueAt: (radius: number) => number): ['interpolate', ...(number | [string])[]] {
  const stops = [SMALLEST_PIN, LARGEST_PIN].flatMap(({ zoom, radius }) => [zoom, valueAt(radius)]);
  return ['interpolate', ['linear'], ['zoom'], ...stops];
}

interface Props extends MapContent {
  scheme: Scheme;
  /** In steps, so that the badges are not placed again in every frame of a pinch. */
  roughZoom: number;
}

/** In the outline's order, from the bottom up. */
export const MapboxLayers = memo(function MapboxLayers(props: Props): ReactNode {
  const { pins, seen, selected, user, scheme, roughZoom } = props;
  const { ink, surface } = PALETTES[scheme];
  const pinShape = useMemo(
    () =>
      collection(
        pins.map(({ beach, level }) => feature(beach, { level, order: DRAWING_ORDER.indexOf(level) })),
      ),
    [pins],
  );
  const seenShape = useMemo(
    () =>
      collection(
        placeSeenBadges(seen, roughZoom).map(({ beach, offset }) =>
          feature(beach, { offset: [offset.x, offset.y] }),
        ),
      ),
    [seen, roughZoom],
  );

  return (
    <>
      <Mapbox.Images images={PIN_IMAGES[scheme]} />
      <Mapbox.ShapeSource id="user" shape={collection(user ? [feature(user)] : [])}>
        <Mapbox.CircleLayer
          id="user-halo"
          style={{ circleRadius: USER_DOT.haloRadius, circleColor: ink, circleOpacity: USER_DOT.haloOpacity }}
        />
        <Mapbox.CircleLayer
          id="user-dot"
          style={{
            circleRadius: USER_DOT.radius,
            circleColor: ink,
            circleStrokeWidth: USER_DOT.edge,
            circleStrokeColor: surface,
          }}
        />
      </Mapbox.ShapeSource>
      <Mapbox.ShapeSource id="seen" shape={seenShape}>
        <Mapbox.SymbolLayer
          id="seen-badges"
          style={{ iconImage: 'SEEN', iconOffset: ['get', 'offset'], iconAllowOverlap: true }}
        />
      </Mapbox.ShapeSource>
      <Mapbox.ShapeSource id="pins" shape={pinShape}>
        <Mapbox.SymbolLayer
          id="pin-shapes"
          style={{
            iconImage: ['get', 'level'],
            iconSize: withPinRadius((radius) => radius / LARGEST_PIN.radius),
            iconAllowOverlap: true,
            symbolSortKey: ['get', 'order'],
          }}
        />
      </Mapbox.ShapeSource>
      <Mapbox.ShapeSource id="selection" shape={collection(selected ? [feature(selected)] : [])}>
        <Mapbox.CircleLayer
          id="selection-ring"
          style={{
            circleRadius: withPinRadius((radius) => radius + RING.gap - RING.width / 2),
            circleOpacity: 0,
            circleStrokeWidth: RING.width,
            circleStrokeColor: ink,
          }}
        />
      </Mapbox.ShapeSource>
    </>
  );
});
