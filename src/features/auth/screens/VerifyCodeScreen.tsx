import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DIGIT_CODE_LENGTH, DigitCodeField } from '@/components/form/DigitCodeField';
import { FormIntro } from '@/components/form/FormIntro';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/shared/Button';
import type { ScreenProps } from '@/types/routes';

import { ResendCodeButton } from '../components/ResendCodeButton';
import { useVerifySignInCode } from '../hooks/useSignIn';

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verifyCode = useVerifySignInCode(email);

  function handleCodeChange(newCode: string): void {
    if (verifyCode.isPending) return;
    setCode(newCode);
    if (newCode.length === DIGIT_CODE_LENGTH) verifyCode.mutate(newCode);
    else verifyCode.reset();
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <FormIntro
          icon="mail-open-outline"
          title={t('auth.verify.title')}
          message={t('auth.verify.subtitle', { email })}
        />
        <DigitCodeField
          label={t('auth.verify.code')}
          code={code}
          error={verifyCode.error}
          onChange={handleCodeChange}
        />
        <Button
          label={t('auth.verify.submit')}
          isDisabled={code.length < DIGIT_CODE_LENGTH}
          isPending={verifyCode.isPending}
          requiresNetwork
          onPress={() => verifyCode.mutate(code)}
        />
        <ResendCodeButton email={email} onResent={() => handleCodeChange('')} />
      </ScrollContent>
    </Screen>
  );
}
