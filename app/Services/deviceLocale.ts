import type { DeviceLocale } from '@Utils/words';
import { getLocales } from 'expo-localization';

import { prefers24Hours } from './hourCycle';

export const readDeviceLocale = (): DeviceLocale => {
  const locales = getLocales();
  return {
    tags: locales.map((locale) => locale.languageTag),
    region: locales[0].regionCode,
    use24h: prefers24Hours(),
  };
};
