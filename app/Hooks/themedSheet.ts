import type { Palette } from '@Constants/palettes';
import { useLook } from '@Contexts/AppearanceProvider';
import { StyleSheet } from 'react-native';

/** Makes a hook that gives these styles in the current palette, built once for each palette. */
export const themedSheet = <T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): (() => T) => {
  const sheets = new Map<Palette, T>();
  return function useSheet() {
    const { palette } = useLook();
    if (!sheets.has(palette)) sheets.set(palette, StyleSheet.create(build(palette)));
    return sheets.get(palette)!;
  };
};
