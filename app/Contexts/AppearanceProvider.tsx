import { type Palette, PALETTES } from '@Constants/palettes';
import { LARGE_TEXT_SCALE } from '@Constants/sizes';
import { watchHighContrast } from '@Services/highContrast';
import { useSystemTextScale } from '@Services/Typography/typography';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type FC, type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';

import { createProvidedContext } from './providedContext';

interface Look {
  palette: Palette;
  textScale: number;
  isLargeText: boolean;
}

export const [LookContext, useLook] = createProvidedContext<Look>('AppearanceProvider');

export const AppearanceProvider: FC<PropsWithChildren> = ({ children }) => {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const textScale = useSystemTextScale();
  const [isHighContrast, setHighContrast] = useState(false);
  useEffect(() => watchHighContrast(setHighContrast), []);

  const palette = PALETTES[isHighContrast ? (`${scheme}HighContrast` as const) : scheme];
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  const look = useMemo(
    () => ({ palette, textScale, isLargeText: textScale > LARGE_TEXT_SCALE }),
    [palette, textScale],
  );
  return <LookContext value={look}>{children}</LookContext>;
};
