import { type ComponentType, type ReactNode, useCallback, useState } from 'react';
import { useColorScheme } from 'react-native';

import type { MapboxMapProps } from './mapbox-map';
import { OutlineMap, type OutlineMapProps } from './outline-map';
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

type Props = OutlineMapProps & Pick<MapboxMapProps, 'onCameraChange'>;

/**
 * The outline covers Mapbox until that has drawn, which offline may be never. Mapbox's error event is no
 * guide: iOS sends it for any one tile, before or after the map has loaded, and Android never sends it.
 */
function StyledMap({ scheme, ...props }: Props & Pick<MapboxMapProps, 'scheme'>): ReactNode {
  const [loaded, setLoaded] = useState(false);
  const onLoaded = useCallback(() => setLoaded(true), []);
  return (
    <>
      {MapboxMap && <MapboxMap {...props} scheme={scheme} loaded={loaded} onLoaded={onLoaded} />}
      {!loaded && <OutlineMap {...props} />}
    </>
  );
}

/** The other colour scheme is another style, which may not load, so it starts under the outline again. */
export function BeachMap(props: Props): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <StyledMap key={scheme} scheme={scheme} {...props} />;
}
