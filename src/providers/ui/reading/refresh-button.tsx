import type { ReactNode } from 'react';

import { IconButton } from '../base/button';
import type { Refresh } from '../base/screen';
import { useWords } from '../base/use-words';

/** For those who cannot pull to refresh: a browser, a screen reader, the map. */
export function RefreshButton({ refreshing, onRefresh }: Refresh): ReactNode {
  const { t } = useWords();
  return <IconButton icon="refresh-cw" label={t('data.refresh')} disabled={refreshing} onPress={onRefresh} />;
}
