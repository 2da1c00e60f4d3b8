import type { Language } from '../model.ts';
import { app } from './app.ts';
import { arrival } from './arrival.ts';
import { beach } from './beach.ts';
import { credits } from './credits.ts';
import { data } from './data.ts';
import { firstAid } from './first-aid.ts';
import { format } from './format.ts';
import { guide } from './guide.ts';
import { location } from './location.ts';
import { lower } from './lower.ts';
import { map } from './map.ts';
import { method } from './method.ts';
import { onboarding } from './onboarding.ts';
import { reading } from './reading.ts';
import { reason } from './reason.ts';
import { report } from './report.ts';
import { search } from './search.ts';
import { seen } from './seen.ts';
import { settings } from './settings.ts';
import { sighting } from './sighting.ts';
import { trust } from './trust.ts';

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- the texts are the type
export function catalogueIn(language: Language) {
  return {
    ...app[language],
    ...arrival[language],
    ...beach[language],
    ...credits[language],
    ...data[language],
    ...firstAid[language],
    ...format[language],
    ...guide[language],
    ...location[language],
    ...lower[language],
    ...map[language],
    ...method[language],
    ...onboarding[language],
    ...reading[language],
    ...reason[language],
    ...report[language],
    ...search[language],
    ...seen[language],
    ...settings[language],
    ...sighting[language],
    ...trust[language],
  };
}

/** Each in its own language, so that someone lost in the wrong one can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  ca: 'Català',
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof catalogueIn> };
  }
}
