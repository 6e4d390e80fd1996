import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorForm } from '@/components/form/EditorForm';
import { Column } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Avatar } from '@/components/shared/Avatar';
import { ProfileFields } from '@/features/auth/components/ProfileFields';
import { useProfileForm } from '@/features/auth/hooks/useProfileForm';
import { showSuccessToast } from '@/utils/feedback';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const form = useProfileForm(() => {
    setIsSaved(true);
    showSuccessToast(t('profile.saved'));
  });

  return (
    <Screen>
      <ScreenHeader title={t('profile.edit')} />
      <EditorForm form={form} isSaving={form.isSubmitting} isComplete={isSaved}>
        <Column align="center">
          <Avatar name={form.values.displayName.trim()} size={96} />
        </Column>
        <ProfileFields form={form} />
      </EditorForm>
    </Screen>
  );
}
