import { useTranslation } from 'react-i18next';

import type { Language } from '@/config/model';
import type { Words } from '@/utils/text/words';

export function useWords(): Words {
  const { t, i18n } = useTranslation();
  return { t, language: i18n.language as Language };
}
