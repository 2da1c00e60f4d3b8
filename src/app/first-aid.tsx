import type { ReactNode } from 'react';

import { goBack } from '@/hooks/navigation';
import { useEmergencyCall } from '@/hooks/use-hand-off';
import { Page } from '@/providers/ui/base/screen';
import { useWords } from '@/providers/ui/base/use-words';
import { EmergencyButton } from '@/providers/ui/guide/emergency-button';
import { FirstAid } from '@/providers/ui/guide/first-aid';

export default function FirstAidScreen(): ReactNode {
  const { t } = useWords();
  const call = useEmergencyCall();
  return (
    <Page title={t('firstAid.title')} onBack={goBack} firstAid={false} footer={<EmergencyButton {...call} />}>
      <FirstAid />
    </Page>
  );
}
