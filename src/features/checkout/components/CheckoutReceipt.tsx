import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { Column } from '@/components/shared/Layout';
import { Screen } from '@/components/shared/Screen';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { Text } from '@/components/shared/Text';
import type { Checkout } from '@/services/api/schema';
import { formatCents } from '@/utils/numberFormat';

import { CheckoutTotalsCard } from './CheckoutTotalsCard';

interface Props {
  checkout: Checkout;
  onDone: () => void;
}

/** Keeps the amount on screen while staff enter it on the salon's own terminal. */
export function CheckoutReceipt({ checkout, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen variant="gradient">
      <ScrollContent>
        <Column gap="xl" justify="center" style={styles.summary}>
          <Column gap="xs" align="center">
            <Icon name="checkmark-circle" size={80} color="onGradient" />
            <Text variant="headline" color="onGradient" role="heading" align="center">
              {checkout.visitId ? t('checkout.receipt.visitTitle') : t('checkout.receipt.title')}
            </Text>
          </Column>
          <Column gap="xs" align="center" accessible>
            <Text variant="label" color="onGradientVariant">
              {t('checkout.totals.due')}
            </Text>
            <Text variant="balance" color="gold">
              {formatCents(checkout.dueCents)}
            </Text>
            <Text variant="bodySmall" color="onGradientVariant" align="center">
              {checkout.dueCents > 0 ? t('checkout.receipt.collect') : t('checkout.receipt.nothingDue')}
            </Text>
          </Column>
          <CheckoutTotalsCard checkout={checkout} />
        </Column>
        <Button variant="onGradient" label={t('common.done')} onPress={onDone} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1 },
});
