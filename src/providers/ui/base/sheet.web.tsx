import { lazy, type ReactNode, Suspense } from 'react';

import type { SheetProps } from './bottom-sheet';
import { SECOND_MS } from '@/config/durations';

// The sheet brings Reanimated and the gesture handler, a third of the app's JavaScript, so it loads apart.
const load = (): Promise<typeof import('./bottom-sheet')> => import('./bottom-sheet');
const BottomSheet = lazy(async () => ({ default: (await load()).Sheet }));

// Fetched once the first screen is up, so that a report can still be queued if the signal goes later.
setTimeout(() => load().catch(() => undefined), SECOND_MS);

export function Sheet(props: SheetProps): ReactNode {
  return (
    <Suspense>
      <BottomSheet {...props} />
    </Suspense>
  );
}
