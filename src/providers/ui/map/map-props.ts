import type { Beach, Level, Point } from '@/config/model';
import type { Bounds } from '@/utils/map/projection';

export interface Pin {
  beach: Beach;
  level: Level;
}

/** What the outline and Mapbox both take. */
export interface MapProps {
  pins: readonly Pin[];
  bounds: Bounds;
  selected: Beach | undefined;
  onPick: (point: Point) => void;
}

export const MAP_MARGIN = 18;

/** Where pins overlap, the higher level must be the one that shows. */
export const DRAWING_ORDER: readonly Level[] = ['LOW', 'NONE', 'WATCH', 'ELEVATED'];
