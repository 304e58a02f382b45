import { i18n, loadLanguage } from '@Locales/translator';
import { createWords, phrasingFor, type Words } from '@Utils/words';
import { type FC, type PropsWithChildren, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useHousehold } from './HouseholdProvider';
import { createProvidedContext } from './providedContext';

export const [WordsContext, useWords] = createProvidedContext<Words>('WordsProvider');

export const WordsProvider: FC<PropsWithChildren> = ({ children }) => {
  const settings = useHousehold((state) => state.settings);
  const device = useHousehold((state) => state.device);
  const { language, locale, use24h } = phrasingFor(settings, device);

  loadLanguage(language);
  const { t } = useTranslation(undefined, { i18n, lng: language, useSuspense: false });
  const words = useMemo(
    () => createWords({ language, locale, use24h }, t),
    [language, locale, use24h, t],
  );

  useEffect(() => {
    // A browser's screen reader picks its voice by this.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return <WordsContext value={words}>{children}</WordsContext>;
};
