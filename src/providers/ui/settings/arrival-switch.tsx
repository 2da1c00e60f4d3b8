import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../base/layout';
import { Notice } from '../base/notice';
import { OpenSettingsButton, type SettingsHandOff } from '../base/open-settings-button';
import { Switch } from '../base/switch';
import { Text } from '../base/text';
import { useWords } from '../base/use-words';
import type { ArrivalBlock } from '@/config/whereabouts';

export interface ArrivalSwitchProps {
  supported: boolean;
  on: boolean;
  block: ArrivalBlock | null;
  settings: SettingsHandOff;
  onChange: (on: boolean) => void;
}

export function ArrivalSwitch({ supported, on, block, settings, onChange }: ArrivalSwitchProps): ReactNode {
  const { t } = useWords();
  if (!supported) return <Notice icon="smartphone" text={t('arrival.needsPhone')} />;
  return (
    <>
      <View style={layout.row}>
        <Text style={layout.fill}>{t('arrival.label')}</Text>
        <Switch label={t('arrival.label')} value={on} onValueChange={onChange} />
      </View>
      <Text variant="small" muted>
        {t('arrival.text')}
      </Text>
      <Text variant="small" muted>
        {t('arrival.needs')}
      </Text>
      {block && (
        <Notice icon="bell-off" text={on ? t('arrival.paused') : t(`arrival.off.${block}`)}>
          <OpenSettingsButton {...settings} />
        </Notice>
      )}
    </>
  );
}
