import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { QueryScreen } from '@/components/feedback/QueryScreen';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormTextField } from '@/components/form/FormTextField';
import { ActionBar } from '@/components/layout/ActionBar';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/shared/Button';
import type { ScreenProps } from '@/types/routes';
import { formatCents } from '@/utils/numberFormat';
import { emailSchema } from '@/utils/validation';

import { GiftCardFace } from '../components/GiftCardFace';
import { TransferSuccess } from '../components/TransferSuccess';
import { useGiftCard, useTransferGiftCard } from '../hooks/useGiftCards';

const MAX_MESSAGE_LENGTH = 300;
const transferSchema = object({ email: emailSchema });

export function SendGiftCardScreen({ route }: ScreenProps<'SendGiftCard'>): ReactElement {
  const { t } = useTranslation();
  const { giftCardId } = route.params;
  const giftCardQuery = useGiftCard(giftCardId);
  const transferGiftCard = useTransferGiftCard(giftCardId);
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const form = useFormik({
    initialValues: { email: '', message: '' },
    validationSchema: transferSchema,
    onSubmit: () => {
      transferGiftCard.reset();
      setIsConfirmOpen(true);
    },
  });
  const email = form.values.email.trim();
  const title = t('giftCards.send.title');

  if (transferGiftCard.isSuccess) return <TransferSuccess email={email} />;

  return (
    <QueryScreen query={giftCardQuery} title={title} skeletonHeights={[176, 80, 116]}>
      {({ salon, balanceCents }) => (
        <Screen>
          <ScreenHeader title={title} />
          <ScrollContent>
            <GiftCardFace salon={salon} label={t('giftCards.detail.title')} amountCents={balanceCents} />
            <FormTextField
              form={form}
              name="email"
              label={t('giftCards.send.email')}
              hint={t('giftCards.send.emailHint')}
              icon="mail-outline"
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <FormTextField
              form={form}
              name="message"
              label={t('giftCards.send.message')}
              placeholder={t('giftCards.send.messagePlaceholder')}
              maxLength={MAX_MESSAGE_LENGTH}
              multiline
            />
          </ScrollContent>
          <ActionBar>
            <Button label={t('common.continue')} requiresNetwork onPress={form.handleSubmit} />
          </ActionBar>
          {isConfirmOpen && (
            <ConfirmSheet
              title={t('giftCards.send.confirmTitle', { amount: formatCents(balanceCents) })}
              message={t('giftCards.send.confirmMessage', { email })}
              confirmLabel={t('giftCards.send.confirm')}
              mutation={transferGiftCard}
              onConfirm={() => transferGiftCard.mutate({ ...form.values, email })}
              onClose={() => setIsConfirmOpen(false)}
            />
          )}
          <DiscardGuard hasUnsavedEdits={form.dirty} />
        </Screen>
      )}
    </QueryScreen>
  );
}
