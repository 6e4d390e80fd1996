import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Switch } from '@/components/form/Switch';
import { IconBadge } from '@/components/shared/IconBadge';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { useCurrentUser } from '@/features/auth/hooks/useCurrentUser';
import { useUpdateProfile } from '@/features/auth/hooks/useUpdateProfile';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission } from '@/hooks/usePermission';
import type { PushPreferences } from '@/services/api/schema';
import { useServices } from '@/services/ServicesContext';

type PushCategory = keyof PushPreferences;

/** One toggle per category. Without the notification permission every toggle is off, and turning one on asks for it. */
export function PushPreferencesCard(): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const updateProfile = useUpdateProfile();
  const { status, requestPermission } = usePermission('notifications');

  const isStaff = user.role === 'staff';
  const categories: PushCategory[] = isStaff ? ['bookings'] : ['bookings', 'rewards', 'offers'];
  const pendingPreferences = updateProfile.isPending ? updateProfile.variables.pushPreferences : undefined;
  const preferences = pendingPreferences ?? user.pushPreferences;

  async function setPreference(category: PushCategory, isOn: boolean): Promise<void> {
    const isGranted = status === 'granted' || (await requestPermission()) === 'granted';
    if (isGranted) updateProfile.mutate({ pushPreferences: { ...preferences, [category]: isOn } });
  }

  return (
    <ListCard>
      {status === 'denied' && (
        <ListRow
          leading={<IconBadge icon="notifications-off-outline" tone="warning" />}
          title={t('common.openSettings')}
          subtitle={t('notifications.permission.denied')}
          onPress={() => void links.openSettings()}
        />
      )}
      {categories.map((category) => (
        <ListRow
          key={category}
          title={t(`notifications.categories.${category}`)}
          subtitle={t(`notifications.categoryHints.${isStaff ? 'staff' : category}`)}
          trailing={
            <Switch
              label={t(`notifications.categories.${category}`)}
              isOn={status === 'granted' && preferences[category]}
              isDisabled={status === 'denied' || !isOnline}
              onChange={(isOn) => void setPreference(category, isOn)}
            />
          }
        />
      ))}
    </ListCard>
  );
}
