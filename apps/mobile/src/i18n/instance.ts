// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../text/types';
import { isLanguage } from './languages';
import { resources } from './locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

/** The first of the device's preferred languages that the app supports, or English. */
function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isLanguage) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // Text components render strings literally, so HTML escaping would show its entities.
  interpolation: { escapeValue: false },
});

export function getInterfaceLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : 'en';
}

export async function setInterfaceLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
}
