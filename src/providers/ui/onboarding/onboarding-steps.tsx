import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../base/button';
import { layout } from '../base/layout';
import { Page } from '../base/screen';
import { Heading, Text } from '../base/text';
import { useAnnouncement } from '../base/use-announcement';
import { useHardwareBack } from '../base/use-hardware-back';
import { useWords } from '../base/use-words';
import { SpeciesBanner } from '../guide/species-drawing';
import { LevelBadge } from '../level/level-mark';
import { LanguagePicker, type LanguagePickerProps } from '../settings/language-picker';
import { BEACHES } from '@/config/beaches';
import { LEVELS } from '@/config/model';
import { SPACE } from '@/config/theme';

const STEPS = [
  { name: 'forecast', species: ['rhizostoma-pulmo', 'pelagia-noctiluca', 'cotylorhiza-tuberculata'] },
  // The five languages need the picture's room.
  { name: 'languages', species: [] },
  { name: 'privacy', species: ['carybdea-marsupialis', 'rhizostoma-pulmo'] },
  { name: 'location', species: ['cotylorhiza-tuberculata', 'pelagia-noctiluca'] },
] as const;

interface Props {
  language: LanguagePickerProps;
  onFinish: (askForLocation: boolean) => void;
}

export function OnboardingSteps({ language, onFinish }: Props): ReactNode {
  const { t } = useWords();
  const [step, setStep] = useState(0);
  const { name, species } = STEPS[step]!;
  const [title, text] =
    name === 'location'
      ? [t('location.title'), t('location.why')]
      : [t(`onboarding.${name}.title`), t(`onboarding.${name}.text`, { beaches: BEACHES.length })];
  const onBack = step > 0 ? () => setStep(step - 1) : undefined;
  useHardwareBack(onBack);
  useAnnouncement(title);

  const footer =
    name === 'location' ? (
      <View style={layout.wrap}>
        <Button label={t('location.notNow')} onPress={() => onFinish(false)} style={layout.grow} />
        <Button primary label={t('location.allow')} onPress={() => onFinish(true)} style={layout.grow} />
      </View>
    ) : (
      <Button primary label={t('onboarding.next')} onPress={() => setStep(step + 1)} />
    );

  return (
    <Page
      title={t('app.name')}
      subtitle={t('onboarding.step', { step: step + 1, steps: STEPS.length })}
      variant="button"
      topic={name}
      onBack={onBack}
      footer={footer}
    >
      <View style={styles.card}>
        {species.length > 0 && <SpeciesBanner ids={species} />}
        <View style={layout.stack}>
          <Heading variant="title">{title}</Heading>
          <Text>{text}</Text>
        </View>
        {name === 'languages' && <LanguagePicker {...language} />}
        {name === 'forecast' && (
          <View style={layout.wrap}>
            {LEVELS.filter((level) => level !== 'NONE').map((level) => (
              <LevelBadge key={level} level={level} />
            ))}
          </View>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xl } });
