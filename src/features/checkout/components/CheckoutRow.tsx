import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconBadge } from '@/components/shared/IconBadge';
import { Column, Row } from '@/components/shared/Layout';
import { Pill } from '@/components/shared/Pill';
import { Text } from '@/components/shared/Text';
import { formatCustomerName } from '@/features/schedule/utils/customerLabels';
import type { Checkout } from '@/services/api/schema';
import { formatDate, formatLocalTime } from '@/utils/dateFormat';
import { formatCents, formatInteger } from '@/utils/numberFormat';

interface Props {
  checkout: Checkout;
  onVoid: () => void;
}

export function CheckoutRow({ checkout, onVoid }: Props): ReactElement {
  const { t } = useTranslation();
  const { visitId, customerName, localCreatedAt, isVoided } = checkout;
  const name = visitId ? formatCustomerName(customerName) : t('checkout.list.noVisit');
  const title = `${formatCents(checkout.billCents)} · ${name}`;
  const outcome = { amount: formatCents(checkout.dueCents), points: formatInteger(checkout.pointsAwarded) };

  return (
    <Card padding="md">
      <Row gap="md">
        {visitId ? <Avatar name={customerName} size={40} /> : <IconBadge icon="receipt-outline" />}
        <Column flex={1} accessible>
          <Text variant="bodySmallBold" color={isVoided ? 'onSurfaceVariant' : 'onSurface'} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {`${formatDate(localCreatedAt.date, 'short')} · ${formatLocalTime(localCreatedAt)}`}
          </Text>
          {!isVoided && (
            <Text variant="caption" color="onSurfaceVariant">
              {visitId ? t('checkout.list.visitOutcome', outcome) : t('checkout.list.outcome', outcome)}
            </Text>
          )}
        </Column>
        {isVoided && <Pill tone="error" label={t('checkout.list.voided')} />}
        {checkout.canVoid && (
          <Button
            variant="outlined"
            label={t('checkout.void.action')}
            accessibilityLabel={`${t('checkout.void.action')}, ${title}`}
            isCompact
            requiresNetwork
            onPress={onVoid}
          />
        )}
      </Row>
    </Card>
  );
}
