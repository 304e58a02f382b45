// Hermes has no Intl.PluralRules, and i18next would then use English plurals everywhere.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import { type Language, LANGUAGES } from './languages';
import type { Translate } from './translation';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
});

export const loadLanguage = (language: Language): void => {
  if (i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle(language, 'translation', LANGUAGES[language].text());
};

/**
 * Asks i18next once for each text and plural form, and fills the placeholders here: a combined day
 * has hundreds of labels, and a full look-up for each was a fifth of its render. Values go in as
 * they are, since React shows text as text and the PDF escapes whole sentences.
 */
export const rememberingTexts = (lookUp: TFunction): Translate => {
  const texts = new Map<string, string[]>();
  return (key: string, values: Record<string, string | number> = {}) => {
    const count = values.count as number | undefined;
    const form = count === undefined ? key : `${key} ${count}`;
    let parts = texts.get(form);
    if (!parts) {
      parts = lookUp(key, { count, skipInterpolation: true }).split(/{{|}}/);
      texts.set(form, parts);
    }
    return parts.reduce((text, part, index) => text + (index % 2 ? values[part] : part));
  };
};
