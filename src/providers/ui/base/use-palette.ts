import { createContext, useContext } from 'react';

import { type Palette, PALETTES } from '@/config/theme';

export const PaletteContext = createContext(PALETTES.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
