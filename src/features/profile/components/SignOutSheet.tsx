import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { useCurrentUser } from '@/features/auth/hooks/useCurrentUser';
import { useSignOut } from '@/features/auth/hooks/useSignOut';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      title={t('profile.signOut.title')}
      message={t('profile.signOut.message', { email })}
      confirmLabel={t('profile.signOut.confirm')}
      mutation={signOut}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}
