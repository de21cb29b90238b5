import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as de from './de';
import * as en from './en';

export type Language = 'de' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
  lng: 'de',
  resources: { de: { translation: { ...de } }, en: { translation: { ...en } } },
});

/** Returns the first supported language of the phone's languageCodes, or German. */
export function resolveLanguage(languageCodes: string[]): Language {
  return languageCodes.find((code) => code === 'de' || code === 'en') ?? 'de';
}
