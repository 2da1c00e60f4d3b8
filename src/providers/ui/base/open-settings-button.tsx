import type { ReactNode } from 'react';

import { Button } from './button';
import { Notice } from './notice';
import { useWords } from './use-words';

export interface SettingsHandOff {
  open: () => void;
  failed: boolean;
}

export function OpenSettingsButton({ open, failed }: SettingsHandOff): ReactNode {
  const { t } = useWords();
  return (
    <>
      <Button icon="settings" label={t('location.openSettings')} onPress={open} />
      {failed && <Notice text={t('location.settingsByHand')} />}
    </>
  );
}
