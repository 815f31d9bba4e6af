import type { Language } from '../text/types';

export const LANGUAGES = ['en', 'tr', 'sv', 'de', 'fr', 'es'] as const satisfies Language[];

/** Each language's name in that language. `t('languages.fr')` gives the localized name. */
export const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  tr: 'Türkçe',
  sv: 'Svenska',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
};

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** The languages as options of a choice, each labelled in itself. */
export const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: NATIVE_LANGUAGE_NAMES[language],
  language,
}));
