import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/layout/Layout';
import { Avatar } from '@/components/shared/Avatar';
import { Text } from '@/components/shared/Text';
import { useStaffSalon } from '@/features/salon-editor/hooks/useStaffSalon';
import { formatCustomerName } from '@/features/schedule/utils/customerLabels';
import type { StaffVisit } from '@/services/api/schema';
import { formatDate, formatLocalTime } from '@/utils/dateFormat';

export function VisitCustomer({ visit }: { visit: StaffVisit }): ReactElement {
  const { t } = useTranslation();
  const { data: salon } = useStaffSalon();
  const { customerName, booking, localCreatedAt } = visit;
  const isEarlierDate = salon !== undefined && localCreatedAt.date < salon.today;

  return (
    <Row gap="md">
      <Avatar name={customerName} />
      <Column flex={1}>
        <Text variant="subtitle" numberOfLines={2}>
          {formatCustomerName(customerName)}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {t('checkout.visit.description', {
            serviceName: booking?.serviceName ?? t('checkout.visit.noBooking'),
            time: isEarlierDate ? formatDate(localCreatedAt.date, 'short') : formatLocalTime(localCreatedAt),
          })}
        </Text>
      </Column>
    </Row>
  );
}
