import type { Beach, Reading, SeenNearby } from '../../config/model.ts';
import { beachName, joinTexts } from '../text/format.ts';
import type { Words } from '../text/words.ts';
import { type DataStatus, datedText, finalCaveatText } from './data-status.ts';
import { isAlreadyTold, seenShortText } from './seen-text.ts';
import { summaryText } from './summary.ts';

export interface ArrivalMessage {
  beachId: string;
  title: string;
  body: string;
}

export function arrivalMessage(
  beach: Beach,
  today: Reading,
  status: DataStatus,
  words: Words,
  seen?: SeenNearby,
): ArrivalMessage {
  const { t } = words;
  const summary = summaryText(today, { day: 0 }, words);
  const nearby = seen && !isAlreadyTold(seen, today) && `${seenShortText(seen, beach.id, words)}.`;
  // A closed notification shows only its start, so reports go before the weather.
  const news = today.reasons[0]?.kind === 'REPORT' ? [summary, nearby] : [nearby, summary];
  const lines = [
    status.sample && t('data.sample'),
    ...news,
    finalCaveatText(status, words),
    datedText(today, status.now, words),
  ];
  return {
    beachId: beach.id,
    title: t('reading.arrival', { beach: beachName(beach, words), level: t(`level.${today.level}`) }),
    body: joinTexts(lines, '\n'),
  };
}
