import type { ImageSourcePropType } from 'react-native';

import type { Level } from '@/config/model';
import type { PALETTES } from '@/config/theme';

export type Scheme = keyof typeof PALETTES;

/**
 * Mapbox's pins, drawn from the app's own shapes and colours by `node scripts/pins.ts`.
 * As text they would need glyphs from Mapbox's server, and be missing offline.
 */
export const PIN_IMAGES: Record<Scheme, Record<Level | 'SEEN', ImageSourcePropType>> = {
  light: {
    LOW: require('../../../../assets/pins/light-low.png'),
    WATCH: require('../../../../assets/pins/light-watch.png'),
    ELEVATED: require('../../../../assets/pins/light-elevated.png'),
    NONE: require('../../../../assets/pins/light-none.png'),
    SEEN: require('../../../../assets/pins/light-seen.png'),
  },
  dark: {
    LOW: require('../../../../assets/pins/dark-low.png'),
    WATCH: require('../../../../assets/pins/dark-watch.png'),
    ELEVATED: require('../../../../assets/pins/dark-elevated.png'),
    NONE: require('../../../../assets/pins/dark-none.png'),
    SEEN: require('../../../../assets/pins/dark-seen.png'),
  },
};
