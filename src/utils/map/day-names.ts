import type { IsoDate } from '../../config/model.ts';
import { formatSpokenDay, formatWeekday } from '../text/format.ts';
import type { Words } from '../text/words.ts';

interface ChosenDay {
  date: IsoDate;
  /** 0 for today. */
  day: number;
}

export function dayChipText({ date, day }: ChosenDay, words: Words): string {
  return day === 0
    ? words.t('reading.todayShort')
    : words.t('map.day', { weekday: formatWeekday(date, words), day: Number(date.slice(8)) });
}

/** A later day takes the whole title, so that a glance never mistakes it for today. */
export function mapTitle({ date, day }: ChosenDay, words: Words): string {
  return day === 0 ? words.t('map.title') : formatWeekday(date, words, 'EEEE');
}

export function mapDescription({ date, day }: ChosenDay, beaches: number, words: Words): string {
  return day === 0
    ? words.t('map.picture', { beaches })
    : words.t('map.pictureOn', { beaches, day: formatSpokenDay(date, words) });
}
