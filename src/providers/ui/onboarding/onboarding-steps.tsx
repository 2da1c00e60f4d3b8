import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../base/button';
import { layout } from '../base/layout';
import { Message } from '../base/message';
import { Page } from '../base/screen';
import { useWords } from '../base/use-words';
import { LevelBadge } from '../level/level-mark';
import { LanguagePicker, type LanguagePickerProps } from '../settings/language-picker';
import { BEACHES } from '@/config/beaches';
import { LEVELS } from '@/config/model';

const CARDS = [
  { name: 'forecast', icon: 'wind' },
  { name: 'languages', icon: 'globe' },
  { name: 'privacy', icon: 'lock' },
] as const;

interface Props {
  language: LanguagePickerProps;
  onFinish: (askForLocation: boolean) => void;
}

export function OnboardingSteps({ language, onFinish }: Props): ReactNode {
  const { t } = useWords();
  const [step, setStep] = useState(0);
  const card = CARDS[step];
  return (
    <Page
      title={t('app.name')}
      subtitle={t('onboarding.step', { step: step + 1, steps: CARDS.length + 1 })}
      topic={step}
      footer={
        card ? (
          <Button primary label={t('onboarding.next')} onPress={() => setStep(step + 1)} />
        ) : (
          <View style={layout.wrap}>
            <Button label={t('location.notNow')} onPress={() => onFinish(false)} style={layout.grow} />
            <Button primary label={t('location.allow')} onPress={() => onFinish(true)} style={layout.grow} />
          </View>
        )
      }
    >
      <View style={styles.card}>
        {card ? (
          <Message
            icon={card.icon}
            title={t(`onboarding.${card.name}.title`)}
            text={t(`onboarding.${card.name}.text`, { beaches: BEACHES.length })}
          >
            {card.name === 'languages' && <LanguagePicker {...language} />}
            {card.name === 'forecast' && (
              <View style={[layout.wrap, styles.levels]}>
                {LEVELS.filter((level) => level !== 'NONE').map((level) => (
                  <LevelBadge key={level} level={level} />
                ))}
              </View>
            )}
          </Message>
        ) : (
          <Message icon="navigation" title={t('location.title')} text={t('location.why')} />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  levels: { justifyContent: 'center' },
});
