import { afterPaint, isInForeground, onConnectionChange, onForeground } from './app-events';
import { arrivalAlerts } from './arrival/alerts';
import { arrivalNotifier } from './arrival/notifier';
import { deviceLanguages } from './language';
import { askForLocation, findWhereabouts } from './location';
import { newReportKeys } from './report-keys';

/** All that the runtime asks of the phone. */
export const device = {
  afterPaint,
  isInForeground,
  onForeground,
  onConnectionChange,
  languages: deviceLanguages,
  newReportKeys,
  askForLocation,
  findWhereabouts,
  arrivalAlerts,
  arrivalNotifier,
};

export type Device = typeof device;
