import cells from './data/cells.json' with { type: 'json' };
import type { Cell } from './model.ts';

export const CELLS: readonly Cell[] = cells;
