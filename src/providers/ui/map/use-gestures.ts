import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import type { Move } from '@/utils/map/camera';
import { distance, minus, type Pixel } from '@/utils/map/projection';

/** How far a finger may slip and still be tapping. */
const TAP_SLOP = 8;

/** The middle of the fingers on the page, and how far apart they are: 0 for one finger. */
interface Grip extends Pixel {
  span: number;
}

function gripOf({ nativeEvent }: GestureResponderEvent): Grip | undefined {
  const [first, second = first] = nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX, y: pageY }));
  if (!first || !second) return undefined;
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, span: distance(first, second) };
}

interface Gesture {
  /** Of the view on the page. A touch's own location counts from whichever view it is over. */
  corner: Pixel;
  grip: Grip | undefined;
  isTap: boolean;
}

/** Tap, drag and pinch, as handlers for a view whose children take no touches. */
export function useGestures(
  onMove: (move: Move) => void,
  onTap: (at: Pixel, event: GestureResponderEvent) => void,
): ViewProps {
  const gesture = useRef<Gesture>({ corner: { x: 0, y: 0 }, grip: undefined, isTap: false });

  function changeFingers(event: GestureResponderEvent): void {
    gesture.current.grip = gripOf(event) ?? gesture.current.grip;
    if (event.nativeEvent.touches.length > 1) gesture.current.isTap = false;
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      const corner = { x: pageX - locationX, y: pageY - locationY };
      gesture.current = { corner, grip: gripOf(event), isTap: true };
      // Keeps Android's scroll view from taking the drag.
      return true;
    },
    onResponderStart: changeFingers,
    onResponderEnd: changeFingers,
    onResponderMove(event) {
      const { corner, grip: before, isTap } = gesture.current;
      const grip = gripOf(event);
      if (!before || !grip || (isTap && distance(before, grip) <= TAP_SLOP)) return;
      gesture.current = { corner, grip, isTap: false };
      const zoomBy = before.span > 0 && grip.span > 0 ? Math.log2(grip.span / before.span) : 0;
      onMove({ from: minus(before, corner), to: minus(grip, corner), zoomBy });
    },
    onResponderRelease(event) {
      const { corner, grip, isTap } = gesture.current;
      if (grip && isTap) onTap(minus(grip, corner), event);
    },
  };
}
