import type { ReactNode } from 'react';

import { Button } from './button';
import { Page } from './screen';
import { useWords } from './use-words';
import { EmergencyButton, type EmergencyCall } from '../guide/emergency-button';
import { FirstAid } from '../guide/first-aid';

/** Carries first aid itself, since no other screen may be reachable. */
export function CrashPage({ onRetry, call }: { onRetry: () => void; call: EmergencyCall }): ReactNode {
  const { t } = useWords();
  return (
    <Page title={t('app.crashed')} firstAid={false} footer={<EmergencyButton {...call} />}>
      <Button primary label={t('data.retry')} onPress={onRetry} />
      <FirstAid />
    </Page>
  );
}
