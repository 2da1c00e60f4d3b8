import { type ReactNode, useEffect, useState } from 'react';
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

/** The sheet brings Reanimated and the gesture handler, a third of the app's JavaScript, so it loads apart. */
export function Sheet({ open, ...props }: SheetProps & { open: boolean }): ReactNode {
  const [loaded, setLoaded] = useState<{ BottomSheet: typeof PlainSheet }>();
  useEffect(() => {
    if (loaded) return;
    const load = (): Promise<void> =>
      import('./bottom-sheet').then(setLoaded, () => setLoaded({ BottomSheet: PlainSheet }));
    // While it is closed, the screen's reading comes first.
    const timer = setTimeout(load, open ? 0 : SECOND_MS);
    return () => clearTimeout(timer);
  }, [open, loaded]);
  return open && loaded && <loaded.BottomSheet {...props} />;
}
