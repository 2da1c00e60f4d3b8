import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Choice } from '../base/choice';
import { layout } from '../base/layout';
import { useWords } from '../base/use-words';
import { LANGUAGE_NAMES } from '@/config/locales/catalogue';
import { type LanguageChoice, LANGUAGES } from '@/config/model';

export interface LanguagePickerProps {
  choice: LanguageChoice;
  onChange: (choice: LanguageChoice) => void;
}

export function LanguagePicker({ choice, onChange }: LanguagePickerProps): ReactNode {
  const { t } = useWords();
  return (
    <View role="radiogroup" aria-label={t('settings.language')} style={layout.tight}>
      {(['system', ...LANGUAGES] as const).map((option) => (
        <Choice
          key={option}
          label={option === 'system' ? t('settings.system') : LANGUAGE_NAMES[option]}
          checked={option === choice}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
