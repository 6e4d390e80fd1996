import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/shared/Text';
import { useStaffSalon } from '@/features/salon-editor/hooks/useStaffSalon';
import { spacing } from '@/theme';

import { CheckinCodeCard } from '../components/CheckinCodeCard';

export function CheckinCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: salon } = useStaffSalon();
  const isFocused = useIsFocused();

  return (
    <Screen variant="gradient">
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Column gap="xs">
          <Text variant="label" color="onGradientVariant" align="center">
            {salon?.name}
          </Text>
          <Text variant="display" color="onGradient" role="heading" align="center">
            {t('checkout.checkinCode.title')}
          </Text>
          <Text color="onGradientVariant" align="center">
            {t('checkout.checkinCode.subtitle')}
          </Text>
        </Column>
        {isFocused && <CheckinCodeCard />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.lg },
});
