import { useState } from 'react';

import { dialEmergency, openDirections, openSystemSettings } from '@/api/device/hand-off';
import type { Point } from '@/config/model';

interface HandOff {
  open: () => void;
  failed: boolean;
}

function useHandOff(handOff: () => Promise<boolean>): HandOff {
  const [failed, setFailed] = useState(false);
  return { failed, open: async () => setFailed(!(await handOff())) };
}

export const useEmergencyCall = (): HandOff => useHandOff(dialEmergency);
export const useSystemSettings = (): HandOff => useHandOff(openSystemSettings);
export const useDirections = (destination: Point): HandOff => useHandOff(() => openDirections(destination));
