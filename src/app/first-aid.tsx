import type { ReactNode } from 'react';

import { EMERGENCY_NUMBER as number } from '@/config/island';
import { goBack } from '@/hooks/navigation';
import { useEmergencyCall } from '@/hooks/use-hand-off';
import { Button } from '@/providers/ui/base/button';
import { Notice } from '@/providers/ui/base/notice';
import { Page } from '@/providers/ui/base/screen';
import { useWords } from '@/providers/ui/base/use-words';
import { FirstAid } from '@/providers/ui/guide/first-aid';

export default function FirstAidScreen(): ReactNode {
  const { t } = useWords();
  const call = useEmergencyCall();
  return (
    <Page title={t('firstAid.title')} onBack={goBack} firstAid={false}>
      <Button primary icon="phone" label={t('firstAid.call', { number })} onPress={call.open} />
      {call.failed && <Notice icon="phone-off" title={t('firstAid.callFailed', { number })} />}
      <FirstAid />
    </Page>
  );
}
