// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { mapValues } from 'es-toolkit';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { RESOURCES } from './resources';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: false,
  resources: {
    en: { translation: mapValues(RESOURCES, (resource) => resource.en) },
    hi: { translation: mapValues(RESOURCES, (resource) => resource.hi) },
  },
  initAsync: false,
  // React Native draws strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});
