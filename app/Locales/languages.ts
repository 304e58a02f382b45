import { da } from './da';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { nl } from './nl';
import { pl } from './pl';
import { pt } from './pt';
import { sv } from './sv';
import type { Translation } from './translation';

/** Each text is behind a function, so that only the language in use is loaded. */
export const LANGUAGES = {
  en: { name: 'English', text: (): Translation => en },
  nl: { name: 'Nederlands', text: (): Translation => nl },
  de: { name: 'Deutsch', text: (): Translation => de },
  fr: { name: 'Français', text: (): Translation => fr },
  es: { name: 'Español', text: (): Translation => es },
  it: { name: 'Italiano', text: (): Translation => it },
  pt: { name: 'Português', text: (): Translation => pt },
  pl: { name: 'Polski', text: (): Translation => pl },
  sv: { name: 'Svenska', text: (): Translation => sv },
  da: { name: 'Dansk', text: (): Translation => da },
};

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export const languageOfTag = (tag: string | null): Language | undefined =>
  LANGUAGE_CODES.find((code) => code === tag?.split('-')[0]);
