import type { RefObject } from 'react';
import type { ViewInstance } from 'react-native';

import type { Move } from '@/utils/map/camera';

/** Phones have no wheel. */
export function useWheel(_view: RefObject<ViewInstance | null>, _onMove: (move: Move) => void): void {}
