import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { useCurrentUser } from '@/features/auth/hooks/useCurrentUser';
import { PushPreferencesCard } from '@/features/notifications/components/PushPreferencesCard';
import type { ScreenProps } from '@/types/routes';

import { CustomerLinksCard } from '../components/CustomerLinksCard';
import { DisplayPreferencesCard } from '../components/DisplayPreferencesCard';
import { IdentityCard } from '../components/IdentityCard';
import { SignOutSheet } from '../components/SignOutSheet';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader title={t('profile.title')} />
      <ScrollContent>
        <IdentityCard />
        {role !== 'staff' && <CustomerLinksCard />}
        <SectionHeader title={t('notifications.inbox.title')} />
        <PushPreferencesCard />
        <SectionHeader title={t('profile.display')} />
        <DisplayPreferencesCard />
        <Column gap="xs">
          <Button
            variant="outlined"
            icon="log-out-outline"
            label={t('profile.signOut.action')}
            requiresNetwork
            onPress={() => setIsSignOutSheetOpen(true)}
          />
          <Button
            variant="destructiveText"
            label={t('profile.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
          <Text variant="caption" color="onSurfaceVariant" align="center">
            Tenfold {Constants.expoConfig?.version}
          </Text>
        </Column>
      </ScrollContent>
      {isSignOutSheetOpen && <SignOutSheet onClose={() => setIsSignOutSheetOpen(false)} />}
    </Screen>
  );
}
