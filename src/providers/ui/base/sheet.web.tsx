import { lazy, type ReactNode, Suspense } from 'react';
import { Modal } from 'react-native';

import type { SheetProps } from './bottom-sheet';
import { Page } from './screen';
import { SECOND_MS } from '@/config/durations';

/** For when the sheet's code cannot be fetched: a report must still be queued with no signal. */
function PlainSheet({ title, onClose, children }: SheetProps): ReactNode {
  return (
    <Modal aria-label={title} onRequestClose={onClose}>
      <Page title={title} onBack={onClose}>
        {children}
      </Page>
    </Modal>
  );
}

// The sheet brings Reanimated and the gesture handler, a third of the app's JavaScript, so it loads apart.
const load = (): Promise<{ default: typeof PlainSheet }> =>
  import('./bottom-sheet').then(
    (loaded) => ({ default: loaded.Sheet }),
    () => ({ default: PlainSheet }),
  );
const BottomSheet = lazy(load);

// This file is first run when a beach opens, and that reading comes first.
setTimeout(load, SECOND_MS);

export function Sheet(props: SheetProps): ReactNode {
  return (
    <Suspense>
      <BottomSheet {...props} />
    </Suspense>
  );
}
