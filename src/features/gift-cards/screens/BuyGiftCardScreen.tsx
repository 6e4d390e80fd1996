import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { QueryScreen } from '@/components/feedback/QueryScreen';
import { FormTextField } from '@/components/form/FormTextField';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { useSalon } from '@/features/salons/hooks/useSalons';
import type { Payment } from '@/services/api/schema';
import type { ScreenProps } from '@/types/routes';
import { parseCents } from '@/utils/parseCents';

import { GiftCardFace } from '../components/GiftCardFace';
import { useOpenPaymentPage, usePurchaseGiftCard } from '../hooks/usePayment';
import { purchaseSchema } from '../utils/purchaseSchema';

const presetOptions = ['25', '50', '75', '100'].map((value) => ({ value, label: `$${value}` }));

export function BuyGiftCardScreen({ navigation, route }: ScreenProps<'BuyGiftCard'>): ReactElement {
  const { t } = useTranslation();
  const { salonId } = route.params;
  const purchaseGiftCard = usePurchaseGiftCard();
  const openPaymentPage = useOpenPaymentPage();
  const title = t('giftCards.buy.title');

  function collectPayment(payment: Payment): void {
    openPaymentPage.mutate(payment, {
      onSuccess: () => navigation.navigate('Payment', { paymentId: payment.id }),
    });
  }

  const form = useFormik({
    initialValues: { amount: '50' },
    validationSchema: purchaseSchema,
    onSubmit: ({ amount }) => {
      Keyboard.dismiss();
      purchaseGiftCard.mutate(
        { salonId, amountCents: parseCents(amount) ?? 0 },
        { onSuccess: collectPayment },
      );
    },
  });

  return (
    <QueryScreen query={useSalon(salonId)} title={title} skeletonHeights={[176, 32, 44, 80]}>
      {(salon) => (
        <Screen>
          <ScreenHeader title={title} />
          <ScrollContent>
            <GiftCardFace
              salon={{ ...salon, photo: salon.photos[0] }}
              label={t('giftCards.detail.title')}
              amountCents={parseCents(form.values.amount) ?? 0}
            />
            <SectionHeader title={t('giftCards.buy.heading')} />
            <SegmentedControl
              options={presetOptions}
              selectedValue={form.values.amount}
              onSelect={(amount) => void form.setFieldValue('amount', amount)}
            />
            <FormTextField
              form={form}
              name="amount"
              label={t('giftCards.buy.amount')}
              hint={t('giftCards.buy.amountHint')}
              prefix="$"
              inputMode="decimal"
              maxLength={9}
              selectTextOnFocus
            />
            <Text variant="caption" color="onSurfaceVariant">
              {t('giftCards.buy.explanation')} {t('giftCards.terms')}
            </Text>
          </ScrollContent>
          <ActionBar>
            <Button
              icon="lock-closed-outline"
              label={t('giftCards.buy.submit')}
              isPending={purchaseGiftCard.isPending || openPaymentPage.isPending}
              requiresNetwork
              onPress={form.handleSubmit}
            />
          </ActionBar>
        </Screen>
      )}
    </QueryScreen>
  );
}
