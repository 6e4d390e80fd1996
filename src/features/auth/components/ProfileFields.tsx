import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';

import type { ProfileValues } from '../hooks/useProfileForm';

export function ProfileFields({ form }: { form: FormikProps<ProfileValues> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        form={form}
        name="displayName"
        label={t('auth.profile.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        maxLength={60}
      />
      <FormTextField
        form={form}
        name="phone"
        label={t('auth.profile.phone')}
        hint={t('auth.profile.phoneHint')}
        icon="call-outline"
        autoComplete="tel"
        inputMode="tel"
        maxLength={40}
      />
    </>
  );
}
