import type { Reading } from '../../config/model.ts';
import { joinTexts } from '../text/format.ts';
import type { Words } from '../text/words.ts';
import { levelOf } from './score.ts';
import { noReasonText, type Occasion, reasonText, reportedText } from './sentences.ts';

/** The level that the forecast gives, where reports have set another. */
export function forecastAloneText({ level, score }: Reading, { t }: Words): string | undefined {
  if (score === null || levelOf(score) === level) return undefined;
  return t('reading.forecastAlone', { level: t(`level.${levelOf(score)}`) });
}

/** The one line that a row, a day card or a notification gives: the top reason, and the kinds of the rest. */
export function summaryText(reading: Reading, occasion: Occasion, words: Words): string {
  const { t } = words;
  const [top, ...rest] = reading.reasons;
  const noReason = noReasonText(reading, occasion, words);
  if (top?.kind === 'REPORT') {
    const alone = forecastAloneText(reading, words);
    if (alone || noReason) return `${reportedText(top.params, words)} ${noReason ?? `${alone}.`}`;
  }
  const kinds = rest.map(({ kind }) => t(`reason.kind.${kind}`)).join(', ');
  return joinTexts([
    top && reasonText(top, reading, occasion.day, words),
    kinds && t('reason.also', { kinds }),
    noReason,
  ]);
}
