import { createContext, useContext } from 'react';

import type { Words } from '@/utils/text/words';

export const WordsContext = createContext<Words | null>(null);

/** The same object until the language changes. */
export function useWords(): Words {
  return useContext(WordsContext)!;
}
