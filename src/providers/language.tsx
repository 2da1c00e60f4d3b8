import { type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { deviceLanguages, useDeviceLanguages } from '@/api/device/language';
import { prefs } from '@/providers/stores/prefs';
import { chooseLanguage, createTranslator, type Words, wordsFor } from '@/utils/text/words';

/** For code that runs with nothing rendered. */
export function currentWords(): Words {
  return wordsFor(chooseLanguage(prefs.use.getState().language, deviceLanguages()));
}

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const choice = prefs.use((state) => state.language);
  const language = chooseLanguage(choice, useDeviceLanguages());
  const translator = useMemo(() => createTranslator(language), [language]);

  useEffect(() => {
    // Screen readers and hyphenation go by the page's language.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
