import type { Beach, Point } from '@/config/model';
import type { Camera } from '@/utils/map/camera';
import type { Pin } from '@/utils/map/pins';

/** What the outline and Mapbox both draw. */
export interface MapContent {
  pins: readonly Pin[];
  /** The pins' beaches that have had jellyfish reported nearby. */
  seen: readonly Beach[];
  selected: Beach | undefined;
  user: Point | undefined;
}

export interface MapProps extends MapContent {
  camera: Camera;
  /** Gets no beach for a tap far from any pin. */
  onPick: (beach: Beach | undefined) => void;
}

/** Sizes of what is drawn besides the pins. The user's dot is ink, since a blue one would read as Low. */
export const RING = { gap: 7, width: 2.5 };
export const USER_DOT = { radius: 5, edge: 2, haloRadius: 15, haloOpacity: 0.2 };
