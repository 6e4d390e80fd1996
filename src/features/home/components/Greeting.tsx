import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/layout/Layout';
import { Avatar } from '@/components/shared/Avatar';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { useCurrentUser } from '@/features/auth/hooks/useCurrentUser';
import { InboxButton } from '@/features/notifications/components/InboxButton';
import { useTabNavigation } from '@/hooks/useTabNavigation';

import { getDayPart } from '../utils/getDayPart';

export function Greeting({ areaName }: { areaName: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  const { displayName } = useCurrentUser();

  return (
    <Row gap="md">
      <Touchable aria-label={t('home.profile')} onPress={() => navigation.navigate('Profile')}>
        <Avatar name={displayName} />
      </Touchable>
      <Column flex={1}>
        <Text variant="title" role="heading" numberOfLines={2}>
          {t(`home.greeting.${getDayPart(new Date().getHours())}`, { name: displayName.split(' ')[0] })}
        </Text>
        <Touchable hitSlop={{ top: 16, bottom: 12 }} onPress={() => openTab('Discover')}>
          <Row gap="xs">
            <Icon name="location-outline" size={14} color="onSurfaceVariant" />
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
              {areaName ?? t('home.chooseArea')}
            </Text>
            <Icon name="chevron-down" size={14} color="onSurfaceVariant" />
          </Row>
        </Touchable>
      </Column>
      <InboxButton />
    </Row>
  );
}
