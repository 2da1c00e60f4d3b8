import { type RefObject, useRef, useState } from 'react';
import type { GestureResponderEvent, ViewInstance } from 'react-native';

import { DOUBLE_TAP } from '@/config/theme';

interface Tap {
  x: number;
  y: number;
  atMs: number;
}

interface Control {
  ref: RefObject<ViewInstance | null>;
  /** The press that was the latest when this control was first drawn. */
  drawnAfter: Tap | undefined;
}

let latest: { tap: Tap; control: Control } | undefined;

const newControl = (): Control => ({ ref: { current: null }, drawnAfter: latest?.tap });

/** A keyboard or a screen reader presses with no coordinates, or with zeros. */
function tapOf(event: GestureResponderEvent | undefined): Tap | undefined {
  if (!event?.nativeEvent?.pageX && !event?.nativeEvent?.pageY) return undefined;
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  return { x: pageX, y: pageY, atMs: timestamp };
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    Math.abs(second.atMs - first.atMs) <= DOUBLE_TAP.withinMs &&
    Math.hypot(second.x - first.x, second.y - first.y) <= DOUBLE_TAP.withinPx
  );
}

/** When a control closes or moves away, whatever takes its place has only just appeared there. */
function hasLeft({ ref }: Control, { x, y }: Tap): boolean {
  if (!ref.current) return true;
  const { left, right, top, bottom } = ref.current.getBoundingClientRect();
  return x < left || x > right || y < top || y > bottom;
}

function accepts(control: Control, tap: Tap | undefined): boolean {
  if (!tap) return true;
  const isStray =
    latest !== undefined &&
    latest.control !== control &&
    isDoubleTap(latest.tap, tap) &&
    (control.drawnAfter === latest.tap || hasLeft(latest.control, latest.tap));
  if (!isStray) latest = { tap, control };
  return !isStray;
}

interface PressGuard {
  /** Goes on the control's view. */
  ref: Control['ref'];
  accepts: (event: GestureResponderEvent | undefined) => boolean;
}

/** Keeps the second half of a double tap from pressing what the first half brought under the finger. */
export function usePressGuard(): PressGuard {
  const [control] = useState(newControl);
  return { ref: control.ref, accepts: (event) => accepts(control, tapOf(event)) };
}

interface TouchWatch {
  ref: Control['ref'];
  onTouchStart: (event: GestureResponderEvent) => void;
}

/**
 * The same guard for a native control, whose events say neither where nor when it was touched.
 * Spread the second value on a view around it.
 */
export function useGuardedHandler<Args extends unknown[]>(
  handler: (...args: Args) => void,
): [(...args: Args) => void, TouchWatch] {
  const [control] = useState(newControl);
  const touch = useRef<Tap>(undefined);
  function guarded(...args: Args): void {
    const tap = touch.current;
    touch.current = undefined;
    if (accepts(control, tap)) handler(...args);
  }
  return [guarded, { ref: control.ref, onTouchStart: (event) => void (touch.current = tapOf(event)) }];
}
