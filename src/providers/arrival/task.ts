import { announceArrival } from './announce';
import { arrivalNotifier } from '@/api/device/arrival/notifier';

arrivalNotifier.onEnter(announceArrival);
