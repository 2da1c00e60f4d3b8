import { guide as caGuide } from './ca/guide.ts';
import { reading as caReading } from './ca/reading.ts';
import { screens as caScreens } from './ca/screens.ts';
import { guide as deGuide } from './de/guide.ts';
import { reading as deReading } from './de/reading.ts';
import { screens as deScreens } from './de/screens.ts';
import { guide as enGuide } from './en/guide.ts';
import { reading as enReading } from './en/reading.ts';
import { screens as enScreens } from './en/screens.ts';
import { guide as esGuide } from './es/guide.ts';
import { reading as esReading } from './es/reading.ts';
import { screens as esScreens } from './es/screens.ts';
import type { Language } from '../model.ts';
import type { Translation } from './translation.ts';

const en = { ...enReading, ...enScreens, ...enGuide };

export const CATALOGUE: Record<Language, Translation<typeof en>> = {
  en,
  de: { ...deReading, ...deScreens, ...deGuide },
  es: { ...esReading, ...esScreens, ...esGuide },
  ca: { ...caReading, ...caScreens, ...caGuide },
};

/** Each in its own language, so that someone lost in the wrong one can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  ca: 'Català',
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
