import { BEACH_BY_ID } from '../../config/beaches.ts';
import type { Reading, SeenNearby } from '../../config/model.ts';
import { beachName, capitalise, formatKm } from '../text/format.ts';
import type { Words } from '../text/words.ts';
import { pastDayText, type ReadDay } from './past-day.ts';
import { decidingReport } from './sentences.ts';

/** Two shores can touch, and "0.0 km away" would read as a mistake. */
const ADJOINING_UNDER_KM = 0.05;

/** How far another beach is from this one. */
export function apartText(km: number, words: Words): string {
  const { t } = words;
  return km < ADJOINING_UNDER_KM ? t('beach.adjoining') : t('beach.apart', { distance: formatKm(km, words) });
}

/** Whether the newest mark was left by the jellyfish report that the reading already tells of. */
export function isAlreadyTold(seen: SeenNearby, reading: Reading): boolean {
  const report = decidingReport(reading);
  const type = (report?.jellyfish ?? report)?.type;
  return (type === 'JELLYFISH_SEEN' || type === 'FLAG_JELLYFISH') && seen.beachId === reading.beachId;
}

/** The whole sentence about the marks around the beach `beachId`. `when` is the day of the newest, in words. */
export function seenText(seen: SeenNearby, beachId: string, when: string, words: Words): string {
  const { t } = words;
  const place = seen.beachId === beachId ? 'here' : 'nearby';
  const newest = t(`seen.${place}.newest`, {
    when,
    beach: beachName(BEACH_BY_ID.get(seen.beachId)!, words),
    apart: apartText(seen.km, words),
  });
  const more = seen.days > 1 ? t(`seen.${place}.more`, { count: seen.days - 1 }) : '';
  return `${capitalise(newest)}${more}.`;
}

/** "Jellyfish reported nearby yesterday". Give `read` where it may stand beside a later day. */
export function seenShortText(seen: SeenNearby, beachId: string, words: Words, read?: ReadDay): string {
  const when = pastDayText(seen.daysAgo, read, words);
  return capitalise(words.t(`seen.${seen.beachId === beachId ? 'here' : 'nearby'}.short`, { when }));
}

/** What the marks add to the reading of one of the four days, if anything. */
export function seenBesideText(
  seen: SeenNearby,
  reading: Reading,
  day: number,
  words: Words,
): string | undefined {
  const { beachId, date } = reading;
  if (!isAlreadyTold(seen, reading))
    return seenText(seen, beachId, pastDayText(seen.daysAgo, { date, day }, words), words);
  return seen.days > 1 ? words.t('seen.earlier', { count: seen.days - 1 }) : undefined;
}
