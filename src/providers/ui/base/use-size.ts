import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ViewInstance } from 'react-native';

import type { Size } from '@/utils/map/camera';

interface Measured {
  ref: RefObject<ViewInstance | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** A view's size, known before its first frame is painted. Spread the second value on the view. */
export function useSize(): [Size | undefined, Measured] {
  const ref = useRef<ViewInstance>(null);
  const [size, setSize] = useState<Size>();

  function take(measured: Size): void {
    const [width, height] = [Math.round(measured.width), Math.round(measured.height)];
    // A screen that is covered by another measures 0 on the web.
    if (width > 0)
      setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }

  useLayoutEffect(() => take(ref.current!.getBoundingClientRect()), []);
  return [size, { ref, onLayout: ({ nativeEvent }) => take(nativeEvent.layout) }];
}
