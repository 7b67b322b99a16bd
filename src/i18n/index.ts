import { getLocales, type Locale } from 'expo-localization';
import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as locales from './locales';

export type Language = 'ja' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Namespace in keyof typeof locales]: (typeof locales)[Namespace]['ja'] };
  }
}

function collectMessages(language: Language): ResourceLanguage {
  return Object.fromEntries(Object.entries(locales).map(([name, locale]) => [name, locale[language]]));
}

/** Returns the first supported language in the device's preference list. */
export function getDeviceLanguage(deviceLocales: Pick<Locale, 'languageCode'>[]): Language {
  const languageCodes = deviceLocales.map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === 'ja' || code === 'en') ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { ja: collectMessages('ja'), en: collectMessages('en') },
  lng: getDeviceLanguage(getLocales()),
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'ja' ? 'ja' : 'en';
}
