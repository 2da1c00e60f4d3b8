import type { Beach } from '../../config/model.ts';
import { beachName, formatDatedMoment, formatSpokenDay, joinTexts } from '../text/format.ts';
import type { Words } from '../text/words.ts';
import { addDays } from '../time/calendar.ts';
import { type DataStatus, finalCaveatText, forecastAt, sampleText } from './data-status.ts';
import type { IslandReadings } from './lower-nearby.ts';
import { onDateText } from './past-day.ts';
import { seenText } from './seen-text.ts';
import { meaningText } from './sentences.ts';
import { forecastAloneText } from './summary.ts';

/** It may be read on any day, so every time in it is a date, and it keeps the reading's warnings and caveats. */
export function shareMessage(
  beach: Beach,
  { outlooks, seenNearby, status }: IslandReadings & { status: DataStatus },
  words: Words,
): string {
  const { t } = words;
  const today = outlooks.get(beach.id)![0]!;
  const seen = seenNearby.get(beach.id);
  const datedAt = forecastAt(today);
  const lines = [
    sampleText(status, words),
    t('reading.shared', {
      beach: beachName(beach, words),
      day: formatSpokenDay(today.date, words),
      level: t(`level.${today.level}`),
    }),
    meaningText(today, words, seen),
    forecastAloneText(today, words),
    seen &&
      `${seenText(seen, beach.id, onDateText(addDays(today.date, -seen.daysAgo), words), words)} ${t('seen.unverified')}`,
    finalCaveatText(status, words),
    datedAt && t('reading.dated', { when: formatDatedMoment(datedAt, words) }),
    t('reading.disclaimer'),
  ];
  return joinTexts(lines, '\n');
}
