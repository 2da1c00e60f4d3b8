import { usePrefs } from './use-runtime';
import { useDeviceLanguages } from '@/api/device/language';
import type { Language } from '@/config/model';
import { chooseLanguage } from '@/utils/text/words';

export function useLanguage(): Language {
  const choice = usePrefs((prefs) => prefs.language);
  return chooseLanguage(choice, useDeviceLanguages());
}
