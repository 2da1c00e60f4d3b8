import { useMemo, useState } from 'react';

import { BEACHES } from '@/config/beaches';
import type { Beach, Coast, Level, Reading } from '@/config/model';
import { OUTLINE } from '@/config/outline';
import type { MapProps } from '@/providers/ui/map/map-props';
import { stepAlongCoast } from '@/utils/map/along-coast';
import { boundsOf } from '@/utils/map/projection';
import { nearestBeaches } from '@/utils/geo/nearest-beaches';

interface MapState {
  coast: Coast | null;
  setCoast: (coast: Coast | null) => void;
  beaches: readonly Beach[];
  map: MapProps;
  step: (step: 1 | -1) => void;
}

export function useMap(outlooks: ReadonlyMap<string, Reading[]>): MapState {
  const [coast, setCoast] = useState<Coast | null>(null);
  const [picked, setPicked] = useState<Beach>();

  const beaches = useMemo(() => BEACHES.filter((beach) => !coast || beach.coast === coast), [coast]);
  const bounds = useMemo(
    () => boundsOf(coast ? beaches : OUTLINE.flat().map(([lon, lat]) => ({ lat, lon }))),
    [coast, beaches],
  );

  // Every tick makes new readings. Going through a string keeps the pins as they are until a level changes.
  const levels = beaches.map(({ id }) => outlooks.get(id)![0]!.level).join();
  const pins = useMemo(
    () => levels.split(',').map((level, index) => ({ beach: beaches[index]!, level: level as Level })),
    [beaches, levels],
  );

  const selected = picked && beaches.includes(picked) ? picked : undefined;
  return {
    coast,
    setCoast,
    beaches,
    map: { pins, bounds, selected, onPick: (point) => setPicked(nearestBeaches(point, beaches)[0]!.beach) },
    step: (step) => setPicked(selected && stepAlongCoast(selected, step, beaches)),
  };
}
