import { useCallback, useMemo, useState } from 'react';

import { BEACHES } from '@/config/beaches';
import type { Beach, Coast, IsoDate, Reading, SeenNearby } from '@/config/model';
import { stepAlongCoast } from '@/utils/map/along-coast';
import { type Bounds, boundsOf, ISLAND_BOUNDS } from '@/utils/map/camera';
import type { Pin } from '@/utils/map/pins';

interface Stretch {
  coast: Coast | null;
  beaches: readonly Beach[];
  /** New with every choice, so that choosing the same coast again brings the camera back to it. */
  frame: Bounds;
}

function stretchOf(coast: Coast | null): Stretch {
  if (!coast) return { coast, beaches: BEACHES, frame: { ...ISLAND_BOUNDS } };
  const beaches = BEACHES.filter((beach) => beach.coast === coast);
  return { coast, beaches, frame: boundsOf(beaches) };
}

interface MapState extends Stretch {
  setCoast: (coast: Coast | null) => void;
  /** Today and the next three. */
  dates: readonly IsoDate[];
  /** The chosen one's place among them. */
  day: number;
  setDate: (date: IsoDate) => void;
  pins: readonly Pin[];
  seen: readonly Beach[];
  selected: Beach | undefined;
  select: (beach: Beach | undefined) => void;
  step: (step: 1 | -1) => void;
}

export function useMap(
  outlooks: ReadonlyMap<string, readonly Reading[]>,
  seenNearby: ReadonlyMap<string, SeenNearby>,
): MapState {
  const [stretch, setStretch] = useState(() => stretchOf(null));
  const [selected, select] = useState<Beach>();
  // A date, so that at midnight Wednesday stays Wednesday, and a day that has passed gives way to today.
  const [chosenDate, setDate] = useState<IsoDate>();

  const dates = outlooks.get(BEACHES[0]!.id)!.map(({ date }) => date);
  const day = Math.max(
    0,
    dates.findIndex((date) => date === chosenDate),
  );

  const { beaches } = stretch;
  const pins = useMemo(
    () => beaches.map((beach) => ({ beach, level: outlooks.get(beach.id)![day]!.level })),
    [beaches, outlooks, day],
  );
  const seen = useMemo(() => beaches.filter(({ id }) => seenNearby.has(id)), [beaches, seenNearby]);

  const setCoast = useCallback((coast: Coast | null) => {
    setStretch(stretchOf(coast));
    select(undefined);
  }, []);
  const step = (by: 1 | -1): void => select(selected && stepAlongCoast(selected, by, beaches));

  return { ...stretch, setCoast, dates, day, setDate, pins, seen, selected, select, step };
}
