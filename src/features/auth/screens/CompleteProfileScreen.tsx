import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { FormIntro } from '@/components/shared/FormIntro';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScrollContent } from '@/components/shared/ScrollContent';

import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';
import { useSignOut } from '../hooks/useSignOut';

export function CompleteProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useProfileForm();
  const signOut = useSignOut();

  return (
    <Screen>
      <ScreenHeader onBack={() => signOut.mutate()} />
      <ScrollContent>
        <FormIntro
          icon="sparkles-outline"
          title={t('auth.profile.title')}
          message={t('auth.profile.subtitle')}
        />
        <ProfileFields form={form} />
        <Button
          label={t('common.continue')}
          isPending={form.isSubmitting}
          requiresNetwork
          onPress={form.handleSubmit}
        />
      </ScrollContent>
    </Screen>
  );
}
