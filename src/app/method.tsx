import type { ReactNode } from 'react';

import { goBack } from '@/hooks/navigation';
import { Page } from '@/providers/ui/base/screen';
import { useWords } from '@/providers/ui/base/use-words';
import { ForecastFooter } from '@/providers/ui/reading/data-notices';
import { Method } from '@/providers/ui/reading/method';

export default function MethodScreen(): ReactNode {
  const { t } = useWords();
  return (
    <Page title={t('method.title')} onBack={goBack}>
      <Method />
      <ForecastFooter />
    </Page>
  );
}
