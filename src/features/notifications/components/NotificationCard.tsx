import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { Card } from '@/components/shared/Card';
import type { IconName } from '@/components/shared/Icon';
import { IconBadge } from '@/components/shared/IconBadge';
import { Text } from '@/components/shared/Text';
import type { Notification } from '@/services/api/schema';
import { createStylesHook, radius, type Tone } from '@/theme';
import { formatDate, formatDeviceTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/joinDetails';

const badgesByType: Partial<Record<Notification['type'], { icon: IconName; tone: Tone }>> = {
  booking_confirmed: { icon: 'checkmark-circle-outline', tone: 'success' },
  booking_declined: { icon: 'close-circle-outline', tone: 'error' },
  booking_reminder: { icon: 'alarm-outline', tone: 'primary' },
  booking_cancelled: { icon: 'close-circle-outline', tone: 'error' },
  points_awarded: { icon: 'sparkles-outline', tone: 'success' },
  visit_rejected: { icon: 'alert-circle-outline', tone: 'error' },
  checkout_voided: { icon: 'arrow-undo-outline', tone: 'warning' },
  voucher_expiring: { icon: 'ticket-outline', tone: 'warning' },
  gift_card_received: { icon: 'gift-outline', tone: 'primary' },
  offer_started: { icon: 'pricetag-outline', tone: 'primary' },
  staff_booking_requested: { icon: 'calendar-outline', tone: 'warning' },
  staff_booking_created: { icon: 'calendar-outline', tone: 'success' },
  staff_booking_cancelled: { icon: 'close-circle-outline', tone: 'error' },
  staff_checked_in: { icon: 'people-outline', tone: 'primary' },
};

/** For a type that a newer server has added. */
const defaultBadge = { icon: 'notifications-outline' } as const;

interface Props {
  notification: Notification;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { type, title, body, isRead, createdAt } = notification;

  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconBadge {...(badgesByType[type] ?? defaultBadge)} />
        <Column gap="xs" flex={1}>
          <Text variant="bodySmallBold">{title}</Text>
          <Text variant="bodySmall" color={isRead ? 'onSurfaceVariant' : 'onSurface'}>
            {body}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {joinDetails(
              isToday(createdAt) ? t('common.today') : formatDate(createdAt, 'short'),
              formatDeviceTime(createdAt),
            )}
          </Text>
        </Column>
        {!isRead && <View role="img" aria-label={t('notifications.inbox.unread')} style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 5,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
