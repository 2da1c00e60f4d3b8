import type { IsoDate } from '../../config/model.ts';
import { formatSpokenDay } from '../text/format.ts';
import type { Words } from '../text/words.ts';
import { addDays } from '../time/calendar.ts';

/** The day that a text stands beside: its date, and how many days after today that is. */
export interface ReadDay {
  date: IsoDate;
  day: number;
}

/** "on Sunday 9 August" */
export function onDateText(date: IsoDate, words: Words): string {
  return words.t('pastDay.on', { day: formatSpokenDay(date, words) });
}

/** `daysAgo` counts from today. Beside a later day it becomes a date, as "yesterday" would mean two things. */
export function pastDayText(daysAgo: number, read: ReadDay | undefined, words: Words): string {
  if (read?.day) return onDateText(addDays(read.date, -read.day - daysAgo), words);
  if (daysAgo > 1) return words.t('pastDay.earlier', { days: daysAgo });
  return words.t(daysAgo === 0 ? 'pastDay.today' : 'pastDay.yesterday');
}
