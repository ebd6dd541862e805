// Hermes has no Intl.PluralRules, which i18next needs.
import './pluralRules';
import type { Language } from '@doorstep/contract';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const resources = { en, fr };

/** The first of the device's languages that Doorstep speaks. */
export function deviceLanguage(): Language {
  const spoken = getLocales()
    .map(locale => locale.languageCode)
    .find((code): code is Language => code !== null && code in resources);
  return spoken ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: deviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
