import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryScreen } from '@/components/feedback/QueryScreen';
import { Column } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/shared/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import type { Payment } from '@/services/api/schema';
import { useTheme } from '@/theme';
import type { ScreenProps } from '@/types/routes';

import { PurchaseSuccess } from '../components/PurchaseSuccess';
import { isPaymentOpen, useOpenPaymentPage, usePayment } from '../hooks/usePayment';
import { useReturnToGiftCards } from '../hooks/useReturnToGiftCards';

const POLL_INTERVAL_MS = 2000;
/** A payment that is still pending this long after the processor's page closed is shown as cancelled. */
const CONFIRMATION_PERIOD_MS = 5000;

const iconsByState = {
  confirming: 'hourglass',
  cancelled: 'card',
  failed: 'alert',
  expired: 'time',
  refunded: 'arrow-undo',
} as const;

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactElement {
  return (
    <QueryScreen query={usePayment(route.params.paymentId, POLL_INTERVAL_MS)} skeletonHeights={[180, 96]}>
      {(payment) => <PaymentResult key={payment.id} payment={payment} />}
    </QueryScreen>
  );
}

function PaymentResult({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const returnToGiftCards = useReturnToGiftCards();
  const openPaymentPage = useOpenPaymentPage();
  const [pageClosedAtMs, setPageClosedAtMs] = useState(Date.now);
  const isInConfirmationPeriod = useRemainingSeconds(pageClosedAtMs + CONFIRMATION_PERIOD_MS) > 0;
  const { status } = payment;
  if (status === 'paid') return <PurchaseSuccess payment={payment} />;

  // While offline, the cached status may be older than a successful payment.
  const pendingState = isInConfirmationPeriod || !isOnline ? 'confirming' : 'cancelled';
  const settledState = status === 'pending' ? pendingState : status;
  const state = openPaymentPage.isPending ? 'confirming' : settledState;

  function retryPayment(): void {
    openPaymentPage.mutate(payment, { onSuccess: () => setPageClosedAtMs(Date.now()) });
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <EmptyState
          icon={iconsByState[state]}
          title={t(`giftCards.payment.${state}.title`)}
          message={t(`giftCards.payment.${state}.message`)}
        >
          {state === 'confirming' ? (
            <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
          ) : (
            <Column gap="xs">
              {isPaymentOpen(payment) && (
                <Button label={t('giftCards.payment.retry')} requiresNetwork onPress={retryPayment} />
              )}
              <Button
                variant="text"
                label={t('giftCards.payment.returnToList')}
                onPress={returnToGiftCards}
              />
            </Column>
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
