import { type ComponentType, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapProps } from './map-props';
import type { MapboxMapProps } from './mapbox-map';
import { OutlineMap } from './outline-map';
import { usePalette } from '../base/use-palette';
import { MAPBOX_TOKEN } from '@/config/environment';

function loadMapbox(): ComponentType<MapboxMapProps> | undefined {
  if (!MAPBOX_TOKEN) return undefined;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it without its native code throws
    return (require('./mapbox-map') as typeof import('./mapbox-map')).MapboxMap;
  } catch {
    return undefined;
  }
}

const MapboxMap = loadMapbox();

/** The outline covers Mapbox until that has drawn, and takes over for good if it fails. */
export function BeachMap(props: MapProps): ReactNode {
  const { sea } = usePalette();
  const [loaded, setLoaded] = useState(false);
  const [failed, setFailed] = useState(false);
  return (
    <>
      {MapboxMap && !failed && (
        <MapboxMap {...props} onLoaded={() => setLoaded(true)} onFailed={() => setFailed(true)} />
      )}
      {(failed || !loaded) && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: sea }]}>
          <OutlineMap {...props} />
        </View>
      )}
    </>
  );
}
