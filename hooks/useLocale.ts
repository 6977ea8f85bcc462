import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/state/preferences';

export function useLocale() {
  const { t } = useTranslation();
  const language = usePreferences((preferences) => preferences.language);
  return { t, language };
}
