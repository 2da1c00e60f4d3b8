import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { layout } from '../base/layout';
import { Notice } from '../base/notice';
import { OpenSettingsButton, type SettingsHandOff } from '../base/open-settings-button';
import { Text } from '../base/text';
import { usePalette } from '../base/use-palette';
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
  const { level, muted } = usePalette();
  if (!supported) return <Notice icon="smartphone" text={t('arrival.needsPhone')} />;
  return (
    <>
      <View style={layout.row}>
        <Text style={layout.fill}>{t('arrival.label')}</Text>
        <Switch
          aria-label={t('arrival.label')}
          value={on}
          onValueChange={onChange}
          trackColor={{ true: level.LOW.mark, false: muted }}
        />
      </View>
      <Text variant="small" muted>
        {t('arrival.text')}
      </Text>
      {block && (
        <Notice icon="bell-off" text={t(`arrival.off.${block}`)}>
          <OpenSettingsButton {...settings} />
        </Notice>
      )}
    </>
  );
}
