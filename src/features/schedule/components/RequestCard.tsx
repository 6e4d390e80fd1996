import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Column, Row } from '@/components/layout/Layout';
import { Avatar } from '@/components/shared/Avatar';
import { Card } from '@/components/shared/Card';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { StaffBooking } from '@/services/api/schema';
import { formatDate, formatTimeRange } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/joinDetails';

import { BookingDesignImage } from './BookingDesignImage';
import { RequestActions } from './RequestActions';
import { formatCustomerName, formatVisitCount } from '../utils/customerLabels';

export function RequestCard({ booking }: { booking: StaffBooking }): ReactElement {
  const navigation = useNavigation();
  const { customerName, serviceName, localStart, localEnd, design, note } = booking;
  const details = joinDetails(
    formatDate(localStart.date, 'short'),
    formatTimeRange(localStart, localEnd),
    formatVisitCount(booking),
  );

  return (
    <Card gap="md">
      <Touchable onPress={() => navigation.navigate('StaffBooking', { bookingId: booking.id })}>
        <Row gap="md">
          {design ? <BookingDesignImage design={design} /> : <Avatar name={customerName} size={52} />}
          <Column flex={1}>
            <Text variant="subtitle">{joinDetails(formatCustomerName(customerName), serviceName)}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {details}
            </Text>
            {note !== '' && (
              <Text variant="caption" numberOfLines={1}>
                “{note}”
              </Text>
            )}
          </Column>
        </Row>
      </Touchable>
      <RequestActions booking={booking} isCompact />
    </Card>
  );
}
