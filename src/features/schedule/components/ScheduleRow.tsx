import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { Card } from '@/components/shared/Card';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { StaffBooking } from '@/services/api/schema';
import { radius } from '@/theme';
import { formatDate, getForeignZone, splitClockTime } from '@/utils/dateFormat';

import { StaffBookingStatus } from './StaffBookingStatus';
import { formatCustomerName } from '../utils/customerLabels';

interface Props {
  booking: StaffBooking;
  showsDate?: boolean;
}

export function ScheduleRow({ booking, showsDate = false }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localStart, serviceName, durationMin } = booking;
  const { digits, period } = splitClockTime(localStart.time);

  return (
    <Touchable onPress={() => navigation.navigate('StaffBooking', { bookingId: booking.id })}>
      <Row gap="sm">
        <Column style={styles.time}>
          <Text variant="bodySmallBold">{digits}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {[period, getForeignZone(localStart)].filter(Boolean).join('\n')}
          </Text>
        </Column>
        <Card padding="md" style={styles.card}>
          <Row gap="sm" wraps>
            <Column style={styles.description}>
              {showsDate && (
                <Text variant="label" color="primary">
                  {formatDate(localStart.date, 'short')}
                </Text>
              )}
              <Text variant="bodySmallBold" numberOfLines={2}>
                {formatCustomerName(booking.customerName)}
              </Text>
              <Text variant="caption" color="onSurfaceVariant">
                {t('schedule.serviceWithDuration', { serviceName, durationMin })}
              </Text>
            </Column>
            <StaffBookingStatus booking={booking} />
          </Row>
        </Card>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 44 },
  card: { flex: 1, borderRadius: radius.md },
  // The status moves to its own line when large text would leave less than flexBasis.
  description: { flexGrow: 1, flexBasis: 112 },
});
