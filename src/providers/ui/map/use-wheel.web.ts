import { type RefObject, useEffect } from 'react';
import type { ViewInstance } from 'react-native';

import type { Move } from '@/utils/map/camera';
import { clamp } from '@/utils/map/projection';

const WHEEL_PX_PER_ZOOM = 200;
/** A pinch on a trackpad arrives as a wheel with Ctrl held, in much smaller steps. */
const PINCH_PX_PER_ZOOM = 70;

export function useWheel(view: RefObject<ViewInstance | null>, onMove: (move: Move) => void): void {
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    function zoom(event: WheelEvent): void {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const at = { x: event.clientX - left, y: event.clientY - top };
      const zoomBy = -event.deltaY / (event.ctrlKey ? PINCH_PX_PER_ZOOM : WHEEL_PX_PER_ZOOM);
      onMove({ from: at, to: at, zoomBy: clamp(zoomBy, -1, 1) });
    }
    // React's own listener is passive, so the page would scroll as well.
    element.addEventListener('wheel', zoom, { passive: false });
    return () => element.removeEventListener('wheel', zoom);
  }, [view, onMove]);
}
