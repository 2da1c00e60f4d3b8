import type { ArrivalNotifier } from './types';

/** Browsers have no geofences. */
export const arrivalNotifier: ArrivalNotifier = {
  register: () => Promise.reject(new Error('Geofences need the phone app.')),
  clear: () => Promise.resolve(),
  onEnter: () => undefined,
};
