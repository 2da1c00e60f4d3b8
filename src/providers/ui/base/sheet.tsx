import type { ReactNode } from 'react';

import { BottomSheet, type SheetProps } from './bottom-sheet';

export function Sheet({ open, ...props }: SheetProps & { open: boolean }): ReactNode {
  return open && <BottomSheet {...props} />;
}
