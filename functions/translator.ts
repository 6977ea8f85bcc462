import { createInstance } from 'i18next';

import type { Language } from '@/domain/language';
import * as messages from '@/translation/resources/messages';

const i18n = createInstance();
void i18n.init({
  resources: {
    en: { translation: { messages: messages.en } },
    hi: { translation: { messages: messages.hi } },
  },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language) {
  return i18n.getFixedT(language);
}
