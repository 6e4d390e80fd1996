import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { Language, User } from '@/services/api/schema';

import { useUpdateProfile } from './useUpdateProfile';

/** Stores the app's language on the account, where it selects the language of notifications and e-mails. */
export function useLanguageSync(user: User | null): void {
  const language = useTranslation().i18n.language as Language;
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = useUpdateProfile();
  const needsUpdate = isOnline && user !== null && user.language !== language;

  useEffect(() => {
    if (needsUpdate) updateProfile({ language });
  }, [needsUpdate, language, updateProfile]);
}
