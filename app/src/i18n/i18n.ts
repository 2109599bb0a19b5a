import '@/platform/intl';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES, type Language } from '#core/languages.ts';
import { atHand } from './bundles';
import type * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const asLanguage = (code: string | null) => LANGUAGES.find((language) => language === code);

const deviceLanguage = getLocales()
  .map(({ languageCode }) => asLanguage(languageCode))
  .find(Boolean);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: atHand,
  lng: deviceLanguage ?? 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

export const currentLanguage = () => i18n.language as Language;
