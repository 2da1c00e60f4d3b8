import { CALENDARS } from '../../config/locales/calendar.ts';
import type { Beach, IsoDate, IsoTime } from '../../config/model.ts';
import { monthOf } from '../time/calendar.ts';
import { islandClock, islandDate } from '../time/island-time.ts';
import type { Words } from './words.ts';

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Leaves out the parts that have nothing to say. */
export function joinTexts(parts: readonly (string | false | null | undefined)[], separator = ' '): string {
  return parts.filter(Boolean).join(separator);
}

export function formatDecimal(value: number, { t }: Words): string {
  return value.toFixed(1).replace('.', t('format.decimal'));
}

export function formatKm(km: number, words: Words): string {
  return `${formatDecimal(km, words)} km`;
}

const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export function compassPoint(bearingDeg: number): (typeof COMPASS)[number] {
  return COMPASS.at(Math.round(bearingDeg / 45) % COMPASS.length)!;
}

const weekdayOf = (date: IsoDate): number => new Date(date).getUTCDay();
const dayOf = (date: IsoDate): number => Number(date.slice(8));

/** "Mon 10 Aug" */
export function formatDay(date: IsoDate, { language }: Words): string {
  const { shortDay, shortWeekdays, shortMonths } = CALENDARS[language];
  return shortDay(shortWeekdays[weekdayOf(date)]!, dayOf(date), shortMonths[monthOf(date) - 1]!);
}

/** "Monday 10 August" */
export function formatSpokenDay(date: IsoDate, words: Words): string {
  const { longDay, weekdays } = CALENDARS[words.language];
  return longDay(weekdays[weekdayOf(date)]!, dayOf(date), formatMonth(monthOf(date), words));
}

export function formatWeekday(date: IsoDate, { language }: Words, width: 'EEE' | 'EEEE' = 'EEE'): string {
  return capitalise(CALENDARS[language][width === 'EEE' ? 'shortWeekdays' : 'weekdays'][weekdayOf(date)]!);
}

/** The form used within a sentence, which in Catalan carries its preposition: "de maig", "d'agost". */
export function formatMonth(month: number, { language }: Words): string {
  const { inSentence, months } = CALENDARS[language];
  return inSentence(months[month - 1]!);
}

export function formatMonthRange(months: readonly number[], words: Words): string {
  return words.t('format.monthRange', {
    from: formatMonth(months[0]!, words),
    to: CALENDARS[words.language].months[months.at(-1)! - 1]!,
  });
}

/** In island time, with its date: for a text that may be read on another day. */
export function formatDatedMoment(moment: IsoTime, words: Words): string {
  const instant = new Date(moment);
  return words.t('format.timeOnDay', {
    day: formatDay(islandDate(instant), words),
    time: islandClock(instant),
  });
}

/** In island time, always with its day: "today, 09:40". */
export function formatMoment(moment: IsoTime, now: Date, words: Words): string {
  const instant = new Date(moment);
  return islandDate(instant) === islandDate(now)
    ? words.t('format.timeToday', { time: islandClock(instant) })
    : formatDatedMoment(moment, words);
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

export function formatLength(metres: number, words: Words): string {
  return metres < 1000 ? `${Math.round(metres)} m` : formatKm(metres / 1000, words);
}

/** "East coast · faces east · sand, 1.8 km" */
export function beachFacts({ coast, facingDeg, surface, lengthM }: Beach, words: Words): string {
  const { t } = words;
  const ground = [surface && t(`surface.${surface}`), lengthM !== undefined && formatLength(lengthM, words)];
  return joinTexts(
    [t(`coast.${coast}`), t(`faces.${compassPoint(facingDeg)}`), joinTexts(ground, ', ')],
    ' · ',
  );
}
