import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { useCurrentUser } from '@/features/auth/hooks/useCurrentUser';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Notification } from '@/services/api/schema';
import { usePendingLink } from '@/services/PendingLinkProvider';
import type { ScreenProps } from '@/types/routes';

import { NotificationCard } from '../components/NotificationCard';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotificationList,
  useUnreadNotificationCount,
} from '../hooks/useNotifications';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const audience = useCurrentUser().role === 'staff' ? 'staff' : 'customer';
  const isOnline = useIsOnline();
  const { setPendingLink } = usePendingLink();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();

  function openNotification({ id, link, isRead }: Notification): void {
    if (!isRead && isOnline) markRead.mutate(id);
    setPendingLink(link);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('notifications.inbox.title')}
        trailing={
          unreadCount > 0 && (
            <IconButton
              icon="checkmark-done"
              color="primary"
              label={t('notifications.inbox.markAllRead')}
              isDisabled={!isOnline || markAllRead.isPending}
              onPress={markAllRead.mutate}
            />
          )
        }
      />
      <QueryList
        query={useNotificationList()}
        rowHeight={104}
        renderItem={({ item }) => (
          <NotificationCard notification={item} onPress={() => openNotification(item)} />
        )}
        emptyState={
          <EmptyState
            icon="notifications"
            title={t('notifications.inbox.empty.title')}
            message={t(`notifications.inbox.empty.${audience}`)}
          >
            <Button
              label={t('notifications.inbox.empty.action')}
              onPress={() => navigation.navigate('Profile')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
