import type { ArrivalAlerts } from './types';

export const arrivalAlerts: ArrivalAlerts = {
  supported: false,
  missingPermission: () => Promise.resolve('unavailable'),
  show: () => Promise.reject(new Error('Arrival notifications need the phone app.')),
  onOpened: () => () => undefined,
};
