import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { useCurrentUser } from '@/features/auth/hooks/useCurrentUser';
import { useUpdateProfile } from '@/features/auth/hooks/useUpdateProfile';
import { usePermission } from '@/hooks/usePermission';
import { type Preference, usePreference } from '@/services/preferences';
import { showSuccessToast } from '@/utils/feedback';

const isAnsweredPreference: Preference<boolean> = {
  key: 'isOfferPushPromptAnswered',
  scope: 'user',
  defaultValue: false,
};

/** The opt-in for push about offers. It calls onClose once it is answered, or at once when it has nothing to ask. */
export function OfferPushPrompt({ onClose }: { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { pushPreferences } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const { status, requestPermission } = usePermission('notifications');
  const [isAnswered, setIsAnswered] = usePreference(isAnsweredPreference);
  const isResolved = isAnswered || status === 'denied' || (pushPreferences.offers && updateProfile.isIdle);

  useEffect(() => {
    if (isResolved) onClose();
  }, [isResolved, onClose]);

  function handleSaved(): void {
    setIsAnswered(true);
    showSuccessToast(t('notifications.offerPrompt.saved'));
  }

  async function handleConfirm(): Promise<void> {
    if ((await requestPermission()) === 'granted') {
      updateProfile.mutate(
        { pushPreferences: { ...pushPreferences, offers: true } },
        { onSuccess: handleSaved },
      );
    } else {
      setIsAnswered(true);
    }
  }

  if (isResolved || status === undefined) return null;
  return (
    <ConfirmSheet
      title={t('notifications.offerPrompt.title')}
      message={t('notifications.offerPrompt.message')}
      confirmLabel={t('notifications.offerPrompt.confirm')}
      mutation={updateProfile}
      onConfirm={() => void handleConfirm()}
      onClose={() => setIsAnswered(true)}
    />
  );
}
