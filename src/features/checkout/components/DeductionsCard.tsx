import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Layout';
import { Card } from '@/components/shared/Card';
import { Divider } from '@/components/shared/Divider';
import { Text } from '@/components/shared/Text';
import type { CheckoutPreview } from '@/services/api/schema';
import { spacing } from '@/theme';
import { formatCode } from '@/utils/codeFormat';
import { formatCents } from '@/utils/numberFormat';

import { AppliedDeductionRow, DeductionActionRow } from './DeductionRows';
import { OfferClaimRows } from './OfferClaimRows';
import type { CheckoutDraft } from '../hooks/useCheckoutDraft';

interface Props {
  draft: CheckoutDraft;
  preview: CheckoutPreview | undefined;
  onAddCode: () => void;
}

export function DeductionsCard({ draft, preview, onAddCode }: Props): ReactElement {
  const { t } = useTranslation();
  const { voucher, giftCard } = draft.deductions;

  return (
    <Card style={styles.card}>
      <OfferClaimRows draft={draft} offerCents={preview?.offerCents} />
      {voucher && (
        <AppliedDeductionRow
          icon="ticket-outline"
          label={t('checkout.deductions.voucher', { code: formatCode(voucher.code) })}
          caption={
            voucher.valueCents
              ? t('checkout.deductions.voucherValue', { amount: formatCents(voucher.valueCents) })
              : undefined
          }
          amountCents={preview?.voucherCents}
          onRemove={() => draft.updateDeductions({ voucher: undefined })}
        />
      )}
      {giftCard && (
        <AppliedDeductionRow
          icon="gift-outline"
          label={t('checkout.deductions.giftCard', { codeSuffix: giftCard.code.slice(-4) })}
          caption={t('checkout.deductions.giftCardBalance', { amount: formatCents(giftCard.valueCents) })}
          amountCents={preview?.giftCardCents}
          onRemove={() => draft.updateDeductions({ giftCard: undefined })}
        />
      )}
      {!(voucher && giftCard) && (
        <DeductionActionRow icon="scan-outline" label={t('checkout.code.title')} onPress={onAddCode} />
      )}
      <Divider />
      <Row gap="md" justify="space-between" accessible style={styles.total}>
        <Text variant="subtitle">{t('checkout.totals.due')}</Text>
        <Text variant="subtitle">{preview ? formatCents(preview.dueCents) : '–'}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  total: { paddingVertical: spacing.md },
});
