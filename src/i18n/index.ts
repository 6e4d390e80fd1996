import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/services/api/schema';

import { en } from './locales/en';
import { es } from './locales/es';
import { vi } from './locales/vi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The type makes a key that is missing from a language a compile error. */
export const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
  vi: { translation: vi },
};

void i18next.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  interpolation: { escapeValue: false }, // React Native renders text, not HTML.
});

export function getLanguage(): Language {
  return i18next.language as Language;
}
