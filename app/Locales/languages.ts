import { en } from './en';
import type { Translation } from './translation';

/** Each text is behind a function, so that only the language in use is loaded. */
export const LANGUAGES = {
  en: { name: 'English', text: (): Translation => en },
};

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export const languageOfTag = (tag: string | null): Language | undefined =>
  LANGUAGE_CODES.find((code) => code === tag?.split('-')[0]);
