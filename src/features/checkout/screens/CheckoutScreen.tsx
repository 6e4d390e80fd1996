import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/feedback/QueryContent';
import { SkeletonBlocks } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import type { ScreenProps } from '@/types/routes';

import { CheckoutForm } from '../components/CheckoutForm';
import { CheckoutReceipt } from '../components/CheckoutReceipt';
import { useCreateCheckout } from '../hooks/useCheckouts';
import { useStaffVisit } from '../hooks/useStaffVisits';

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>): ReactElement {
  const { t } = useTranslation();
  const visitId = route.params?.visitId;
  const visitQuery = useStaffVisit(visitId);
  const { data: checkout, isPending, mutate: createCheckout } = useCreateCheckout();

  if (checkout) return <CheckoutReceipt checkout={checkout} onDone={() => navigation.goBack()} />;
  return (
    <Screen>
      <ScreenHeader
        title={visitId ? t('checkout.form.visitTitle') : t('checkout.form.title')}
        dismissal="close"
      />
      {visitId ? (
        <QueryContent query={visitQuery} skeleton={<SkeletonBlocks heights={[44, 96, 100, 240]} hasGutter />}>
          {(visit) => <CheckoutForm visit={visit} isSubmitting={isPending} onSubmit={createCheckout} />}
        </QueryContent>
      ) : (
        <CheckoutForm isSubmitting={isPending} onSubmit={createCheckout} />
      )}
    </Screen>
  );
}
