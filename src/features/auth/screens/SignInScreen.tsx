import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { FormTextField } from '@/components/form/FormTextField';
import { Column } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { spacing } from '@/theme';
import type { ScreenProps } from '@/types/routes';
import { emailSchema } from '@/utils/validation';

import { SignInHero } from '../components/SignInHero';
import { useSendSignInCode } from '../hooks/useSignIn';

const signInSchema = object({ email: emailSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const sendCode = useSendSignInCode();
  const form = useFormik({
    initialValues: { email: '' },
    validationSchema: signInSchema,
    onSubmit: ({ email }) =>
      sendCode.mutate(email, { onSuccess: () => navigation.navigate('VerifyCode', { email: email.trim() }) }),
  });

  return (
    <Screen variant="fullBleed" statusBarStyle="light">
      <ScrollContent isFullWidth>
        <SignInHero />
        <OfflineBanner />
        <Column gap="lg" style={styles.form}>
          <Column gap="sm">
            <Text variant="display" role="heading">
              {t('auth.signIn.title')}
            </Text>
            <Text color="onSurfaceVariant">{t('auth.signIn.subtitle')}</Text>
          </Column>
          <FormTextField
            form={form}
            name="email"
            label={t('auth.signIn.email')}
            isLabelInside
            icon="mail-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={() => form.handleSubmit()}
          />
          <Button
            label={t('auth.signIn.submit')}
            isPending={sendCode.isPending}
            requiresNetwork
            onPress={form.handleSubmit}
          />
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {t('auth.signIn.footnote')}
          </Text>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});
