// Hermes has no Intl.PluralRules, and i18next would then use English plurals everywhere.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { type Language, LANGUAGES } from './languages';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // React shows text as text, and the PDF escapes whole sentences.
  interpolation: { escapeValue: false },
});

export const loadLanguage = (language: Language): void => {
  if (i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle(language, 'translation', LANGUAGES[language].text());
};
