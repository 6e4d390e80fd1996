import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { Avatar } from '@/components/shared/Avatar';
import { Card } from '@/components/shared/Card';
import { IconBadge } from '@/components/shared/IconBadge';
import { Pill } from '@/components/shared/Pill';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { formatCustomerName } from '@/features/schedule/utils/customerLabels';
import type { Checkout } from '@/services/api/schema';
import { controlHeight, spacing } from '@/theme';
import { formatDate, formatLocalTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/joinDetails';
import { formatCents, formatInteger } from '@/utils/numberFormat';

interface Props {
  checkout: Checkout;
  onVoid: () => void;
}

export function CheckoutRow({ checkout, onVoid }: Props): ReactElement {
  const { t } = useTranslation();
  const { visitId, customerName, localCreatedAt, billCents, dueCents, pointsAwarded, isVoided } = checkout;
  const name = visitId ? formatCustomerName(customerName) : t('checkout.list.noVisit');
  const bill = formatCents(billCents);
  const outcome = joinDetails(
    pointsAwarded > 0 && t('checkout.list.points', { points: formatInteger(pointsAwarded) }),
    dueCents !== billCents && t('checkout.list.collected', { amount: formatCents(dueCents) }),
  );

  return (
    <Card padding="md">
      <Row gap="md">
        {visitId ? <Avatar name={customerName} size={40} /> : <IconBadge icon="receipt-outline" />}
        <Column flex={1} accessible>
          <Text variant="bodySmallBold" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {joinDetails(formatDate(localCreatedAt.date, 'monthDay'), formatLocalTime(localCreatedAt))}
          </Text>
          {!isVoided && outcome !== '' && (
            <Text variant="caption" color="primary">
              {outcome}
            </Text>
          )}
        </Column>
        {checkout.canVoid ? (
          <Touchable
            aria-label={`${t('checkout.void.action')}, ${joinDetails(bill, name)}`}
            onPress={onVoid}
            style={styles.trailing}
          >
            <Text variant="subtitle">{bill}</Text>
            <Pill tone="primary" icon="arrow-undo" label={t('checkout.void.action')} />
          </Touchable>
        ) : (
          <Column accessible style={styles.trailing}>
            <Text variant="subtitle" style={isVoided && styles.voidedBill}>
              {bill}
            </Text>
            {isVoided && <Pill tone="error" label={t('checkout.list.voided')} />}
          </Column>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  trailing: {
    minHeight: controlHeight.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  voidedBill: { textDecorationLine: 'line-through' },
});
