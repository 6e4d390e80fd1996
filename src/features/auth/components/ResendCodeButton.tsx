import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { showSuccessToast } from '@/utils/feedback';

import { useSendSignInCode } from '../hooks/useSignIn';

const RESEND_INTERVAL_MS = 60_000;

interface Props {
  email: string;
  onResent: () => void;
}

export function ResendCodeButton({ email, onResent }: Props): ReactElement {
  const { t } = useTranslation();
  const sendCode = useSendSignInCode();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useRemainingSeconds(sentAtMs + RESEND_INTERVAL_MS);

  function handleSuccess(): void {
    setSentAtMs(Date.now());
    showSuccessToast(t('auth.verify.resent'));
    onResent();
  }

  return (
    <Button
      variant="text"
      label={remainingSeconds > 0 ? t('auth.verify.resendIn', { remainingSeconds }) : t('auth.verify.resend')}
      isDisabled={remainingSeconds > 0}
      isPending={sendCode.isPending}
      requiresNetwork
      onPress={() => sendCode.mutate(email, { onSuccess: handleSuccess })}
    />
  );
}
