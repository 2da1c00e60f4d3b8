import { format } from 'date-fns/format';
import { ca } from 'date-fns/locale/ca';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';

import type { Beach, IsoDate, IsoTime } from '../../config/model.ts';
import { monthOf } from '../time/calendar.ts';
import { islandClock, islandDate } from '../time/island-time.ts';
import type { Words } from './words.ts';

const DATE_LOCALES = { en: enUS, de, es, ca };

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatDecimal(value: number, { t }: Words): string {
  return value.toFixed(1).replace('.', t('format.decimal'));
}

function formatDate(date: IsoDate, pattern: string, { language }: Words): string {
  // Noon with no zone is that same calendar day wherever the phone is.
  return format(new Date(`${date}T12:00:00`), pattern, { locale: DATE_LOCALES[language] });
}

export function formatDay(date: IsoDate, words: Words): string {
  return formatDate(date, words.t('format.day'), words);
}

export function formatSpokenDay(date: IsoDate, words: Words): string {
  return words.t('format.spokenDay', {
    weekday: formatDate(date, 'EEEE', words),
    day: formatDate(date, 'd', words),
    month: formatMonth(monthOf(date), words),
  });
}

function monthName(month: number, words: Words): string {
  return formatDate(`2000-${String(month).padStart(2, '0')}-15`, 'LLLL', words);
}

/** The form used within a sentence, which in Catalan carries its preposition: "de maig", "d'agost". */
export function formatMonth(month: number, words: Words): string {
  const name = monthName(month, words);
  return words.t(`format.month.${/^[aeiou]/i.test(name) ? 'vowel' : 'consonant'}`, { name });
}

export function formatMonthRange(months: readonly number[], words: Words): string {
  return words.t('format.monthRange', {
    from: formatMonth(months[0]!, words),
    to: monthName(months.at(-1)!, words),
  });
}

/** In island time, with the day when it is not today. */
export function formatMoment(moment: IsoTime, now: Date, words: Words): string {
  const instant = new Date(moment);
  const date = islandDate(instant);
  const time = islandClock(instant);
  return date === islandDate(now)
    ? words.t('format.timeToday', { time })
    : words.t('format.timeOnDay', { day: formatDay(date, words), time });
}

/** Minutes matter only while a report can still set the level. */
const MINUTES_SHOWN_UNDER_HOURS = 3;

export function formatAge(minutesAgo: number, { t }: Words): string {
  const hours = Math.floor(minutesAgo / 60);
  const minutes = Math.floor(minutesAgo % 60);
  if (hours === 0) return minutes === 0 ? t('age.now') : t('age.minutes', { minutes });
  if (minutes === 0 || hours >= MINUTES_SHOWN_UNDER_HOURS) return t('age.hours', { hours });
  return t('age.hoursMinutes', { hours, minutes });
}

export function beachName(beach: Beach, { language }: Words): string {
  return beach.localNames[language] ?? beach.name;
}

export function beachPlace(beach: Beach, { t }: Words): string {
  return `${t(`coast.${beach.coast}`)} · ${beach.municipality}`;
}

export function formatWeekday(date: IsoDate, words: Words, width: 'EEE' | 'EEEE' = 'EEE'): string {
  return capitalise(formatDate(date, width, words));
}
