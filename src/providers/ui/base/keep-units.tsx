import type { ReactNode } from 'react';

import { MEASURE } from '@/utils/text/line-breaks';

const NO_BREAK_SPACE = '\u00A0';

/** Keeps each number on one line with its unit. */
export function keepUnits(text: string): ReactNode {
  return text.replace(MEASURE, (measure) => measure.replaceAll(' ', NO_BREAK_SPACE));
}
