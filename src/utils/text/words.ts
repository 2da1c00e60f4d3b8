import { createInstance, type i18n, type TFunction } from 'i18next';

import { catalogueIn } from '../../config/locales/catalogue.ts';
import { type Language, type LanguageChoice, LANGUAGES } from '../../config/model.ts';

/** All that is needed to put something into one language. */
export interface Words {
  t: TFunction;
  language: Language;
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation: catalogueIn(language) } },
    initAsync: false,
    // Texts end up in React and in notifications, neither of which reads them as HTML.
    interpolation: { escapeValue: false },
  });
  return translator;
}

export function wordsFor(language: Language): Words {
  return { t: createTranslator(language).t, language };
}

/** `deviceLanguages` are in the user's order of preference. */
export function chooseLanguage(
  choice: LanguageChoice,
  deviceLanguages: readonly (string | null)[],
): Language {
  if (choice !== 'system') return choice;
  return deviceLanguages.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}
