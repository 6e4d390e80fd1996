import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormIntro } from '@/components/form/FormIntro';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/shared/Button';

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
