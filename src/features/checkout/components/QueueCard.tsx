import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout/Layout';
import { Card } from '@/components/shared/Card';
import { Divider } from '@/components/shared/Divider';
import { Icon } from '@/components/shared/Icon';
import { Pill } from '@/components/shared/Pill';
import { Text } from '@/components/shared/Text';
import type { StaffVisit } from '@/services/api/schema';
import { formatCents } from '@/utils/numberFormat';

import { VisitCustomer } from './VisitCustomer';

export function QueueCard({ visit }: { visit: StaffVisit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { booking } = visit;

  return (
    <Card gap="md" onPress={() => navigation.navigate('Checkout', { visitId: visit.id })}>
      <VisitCustomer visit={visit} />
      <Divider />
      <Row gap="sm">
        <Row gap="sm" flex={1} wraps>
          {booking ? (
            <Text variant="title">{formatCents(booking.priceCents)}</Text>
          ) : (
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t('checkout.queue.noBill')}
            </Text>
          )}
          {booking?.offerClaimId !== undefined && <Pill tone="success" label={t('checkout.totals.offer')} />}
          {booking?.voucherCode !== undefined && <Pill tone="success" label={t('checkout.totals.voucher')} />}
        </Row>
        <Text variant="bodySmallBold" color="primary">
          {t('checkout.queue.checkOut')}
        </Text>
        <Icon name="arrow-forward" size={18} color="primary" />
      </Row>
    </Card>
  );
}
