import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { createStylesHook, radius } from '@/theme';

import { useUnreadNotificationCount } from '../hooks/useNotifications';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={
          unreadCount > 0
            ? t('notifications.inbox.titleWithCount', { unreadCount })
            : t('notifications.inbox.title')
        }
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && <View style={styles.unreadDot} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  unreadDot: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 11,
    height: 11,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
