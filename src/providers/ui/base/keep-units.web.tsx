import type { ReactNode } from 'react';

import { MEASURE } from '@/utils/text/line-breaks';

const ON_ONE_LINE = { whiteSpace: 'nowrap' } as const;

/** A style, where phones use a no-break space, so that the page's text is found and copied as it is typed. */
export function keepUnits(text: string): ReactNode {
  const parts = text.split(MEASURE);
  if (parts.length === 1) return text;
  return parts.map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={ON_ONE_LINE}>
        {part}
      </span>
    ),
  );
}
