import type { Beach, Reading } from '../../config/model.ts';
import { beachName } from '../text/format.ts';
import type { Words } from '../text/words.ts';
import { caveatText, type DataStatus, datedText } from './data-status.ts';
import { topReasonText } from './sentences.ts';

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
): ArrivalMessage {
  const { t } = words;
  // A notification cannot be updated later, so what is still being checked has not been checked.
  const settled = {
    ...status,
    ...(status.sightings === 'checking' && { sightings: 'unchecked' as const }),
    ...(status.reports === 'checking' && { reports: 'unchecked' as const }),
  };
  const lines = [
    status.sample && t('data.sample'),
    topReasonText(today, 'today', words),
    caveatText(settled, words),
    today.score !== null && today.datedAt && datedText(today.datedAt, status.now, words),
  ];
  return {
    beachId: beach.id,
    title: t('reading.arrival', { beach: beachName(beach, words), level: t(`level.${today.level}`) }),
    body: lines.filter(Boolean).join('\n'),
  };
}
