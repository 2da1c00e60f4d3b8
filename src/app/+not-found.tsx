import type { ReactNode } from 'react';

import { DeadEnd } from '@/providers/ui/base/dead-end';
import { useWords } from '@/providers/ui/base/use-words';

export default function NotFoundScreen(): ReactNode {
  return <DeadEnd title={useWords().t('app.notFound')} />;
}
