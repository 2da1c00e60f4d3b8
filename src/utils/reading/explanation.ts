import type { Reading, Reason } from '../../config/model.ts';
import { SCORE_RULES } from '../../config/rules.ts';
import type { Words } from '../text/words.ts';
import { totalPoints } from './score.ts';
import { noReasonText, type Occasion, reasonText } from './sentences.ts';
import { wholeShares } from './shares.ts';

/** A reason with its points, or a remark about the reading as a whole. */
export interface ExplanationLine {
  text: string;
  reason?: Reason;
  points?: string;
}

function cappedText({ reasons }: Reading, { t }: Words): string | undefined {
  const max = SCORE_RULES.maxScore;
  const total = totalPoints(reasons);
  return total > max ? t('reading.capped', { total, max }) : undefined;
}

/** Everything that "Why" says about a reading, in order. */
export function explain(reading: Reading, occasion: Occasion, words: Words): ExplanationLine[] {
  const shares = wholeShares(reading.reasons);
  const lines = reading.reasons.map((reason, index): ExplanationLine => {
    const share = shares[index] ? `+${shares[index]}` : '<1';
    return {
      reason,
      text: reasonText(reason, reading, occasion.day, words),
      points: reason.kind === 'REPORT' ? undefined : share,
    };
  });
  const remark = noReasonText(reading, occasion, words) ?? cappedText(reading, words);
  return remark ? [...lines, { text: remark }] : lines;
}

/** A line as a screen reader says it. */
export function spokenLine({ text, points }: ExplanationLine, { t }: Words): string {
  return points ? `${text} ${t('reading.points', { points })}.` : text;
}
