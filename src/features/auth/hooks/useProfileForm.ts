import { type FormikProps, useFormik } from 'formik';
import { object } from 'yup';

import { optionalPhoneSchema, requiredTextSchema } from '@/utils/validation';

import { useCurrentUser } from './useCurrentUser';
import { useUpdateProfile } from './useUpdateProfile';

export interface ProfileValues {
  displayName: string;
  phone: string;
}

const profileSchema = object({ displayName: requiredTextSchema, phone: optionalPhoneSchema });

export function useProfileForm(onSaved?: () => void): FormikProps<ProfileValues> {
  const { displayName, phone } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  return useFormik({
    initialValues: { displayName, phone },
    validationSchema: profileSchema,
    onSubmit: (values, { setSubmitting }) =>
      updateProfile.mutate(values, { onSuccess: onSaved, onError: () => setSubmitting(false) }),
  });
}
