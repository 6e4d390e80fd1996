import type { ReactElement } from 'react';

import { Column, Row } from '@/components/layout/Layout';
import { BookingStatusPill } from '@/components/shared/BookingStatusPill';
import { Card } from '@/components/shared/Card';
import { Text } from '@/components/shared/Text';
import type { Booking } from '@/services/api/schema';
import { createStylesHook, radius, spacing } from '@/theme';
import { formatDate, formatLocalTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/joinDetails';

import { countDaysUntil } from '../utils/bookingFormat';

interface Props {
  booking: Booking;
  onPress?: () => void;
}

export function BookingCard({ booking, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { localStart } = booking;
  const dayCount = countDaysUntil(localStart);
  // A weekday identifies a date only within the coming week.
  const isThisWeek = dayCount >= 0 && dayCount < 7;

  return (
    <Card padding="md" onPress={onPress}>
      <Row gap="md">
        <Column align="center" style={styles.date}>
          <Text variant="label" color="primary">
            {formatDate(localStart.date, 'weekdayShort')}
          </Text>
          <Text variant="title" color="primary">
            {formatDate(localStart.date, 'day')}
          </Text>
        </Column>
        <Row flex={1} gap="xs" wraps>
          <Column style={styles.description}>
            <Text variant="subtitle" numberOfLines={2}>
              {booking.serviceName}
            </Text>
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={3}>
              {isThisWeek
                ? joinDetails(formatLocalTime(localStart), booking.salon.name)
                : `${joinDetails(formatDate(localStart.date, 'monthDay'), formatLocalTime(localStart))}\n${booking.salon.name}`}
            </Text>
          </Column>
          <BookingStatusPill status={booking.status} />
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  date: {
    minWidth: 52,
    padding: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.primaryContainer,
  },
  description: { flexGrow: 1, flexBasis: 140 },
}));
