import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../base/button';
import { useWords } from '../base/use-words';

export function FirstAidButton({ primary }: { primary?: boolean }): ReactNode {
  const { t } = useWords();
  return (
    <Button
      primary={primary}
      icon="life-buoy"
      label={t('firstAid.link')}
      onPress={() => router.push('/first-aid')}
    />
  );
}
