import { useCallback, useMemo, useState } from 'react';

import {
  type Bounds,
  type Camera,
  fitCamera,
  ISLAND_BOUNDS,
  type Move,
  moveCamera,
  type Size,
} from '@/utils/map/camera';

interface CameraControl {
  /** Undefined until the view has a size. */
  camera: Camera | undefined;
  update: (change: (camera: Camera, size: Size) => Camera) => void;
  move: (move: Move | ((camera: Camera, size: Size) => Move)) => void;
}

/** Fits `frame` below `top` until it is moved. A new `frame`, even an equal one, is fitted afresh. */
export function useCamera(frame: Bounds, size: Size | undefined, top: number): CameraControl {
  const [moved, setMoved] = useState<{ frame: Bounds; camera: Camera }>();
  const fitted = useMemo(() => size && fitCamera(frame, size, top), [frame, size, top]);

  const update = useCallback<CameraControl['update']>(
    (change) => {
      if (!size || !fitted) return;
      setMoved((old) => {
        const before = old?.frame === frame ? old.camera : fitted;
        const camera = change(before, size);
        return camera === before ? old : { frame, camera };
      });
    },
    [frame, size, fitted],
  );
  const move = useCallback<CameraControl['move']>(
    (step) =>
      update((camera, view) => {
        const home = fitCamera(ISLAND_BOUNDS, view, top);
        return moveCamera(camera, typeof step === 'function' ? step(camera, view) : step, view, home);
      }),
    [update, top],
  );

  return { camera: moved?.frame === frame ? moved.camera : fitted, update, move };
}
