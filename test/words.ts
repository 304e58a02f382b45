import { i18n, loadLanguage } from '@Locales/translator';
import { createWords } from '@Utils/words';

export const wordsIn = (language, use24h = true) => {
  loadLanguage(language);
  return createWords({ language, locale: language, use24h }, i18n.getFixedT(language));
};
