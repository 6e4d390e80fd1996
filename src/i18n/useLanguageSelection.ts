import { useLocales } from 'expo-localization';
import { changeLanguage } from 'i18next';
import { useLayoutEffect } from 'react';

import type { Language } from '@/services/api/schema';
import { type Preference, usePreference } from '@/services/preferences';

import { resources } from '.';

export const languagePreference: Preference<Language | 'system'> = {
  key: 'language',
  scope: 'device',
  defaultValue: 'system',
};

/** Applies the selected language, or else the first of the phone's languages that the app supports. */
export function useLanguageSelection(): void {
  const [selection] = usePreference(languagePreference);
  const phoneLocale = useLocales().find(
    ({ languageCode }) => languageCode !== null && languageCode in resources,
  );
  const language = selection === 'system' ? (phoneLocale?.languageCode ?? 'en') : selection;
  useLayoutEffect(() => {
    void changeLanguage(language);
  }, [language]);
}
