import type { ReactNode } from 'react';

import { Button } from './button';
import { Page } from './screen';
import { useWords } from './use-words';
import { FirstAid } from '../guide/first-aid';

/** Carries first aid itself, since no other screen may be reachable. */
export function CrashPage({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useWords();
  return (
    <Page title={t('app.crashed')} firstAid={false}>
      <Button primary label={t('data.retry')} onPress={onRetry} />
      <FirstAid />
    </Page>
  );
}
