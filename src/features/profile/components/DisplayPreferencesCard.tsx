import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { languagePreference } from '@/i18n/useLanguageSelection';
import { appearancePreference } from '@/theme';

import { PreferenceRow } from './PreferenceRow';

/** Each language has its own name, so that its readers can find it whatever the current language is. */
const languageOptions = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
  { value: 'vi', label: 'Tiếng Việt' },
] as const;

export function DisplayPreferencesCard(): ReactElement {
  const { t } = useTranslation();
  const systemOption = { value: 'system', label: t('profile.matchPhone') } as const;
  return (
    <ListCard>
      <PreferenceRow
        icon="contrast-outline"
        title={t('profile.appearance.title')}
        preference={appearancePreference}
        options={[
          systemOption,
          { value: 'light', label: t('profile.appearance.light') },
          { value: 'dark', label: t('profile.appearance.dark') },
        ]}
      />
      <PreferenceRow
        icon="language-outline"
        title={t('profile.language')}
        preference={languagePreference}
        options={[systemOption, ...languageOptions]}
      />
    </ListCard>
  );
}
