import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { Gradient } from '@/components/shared/Gradient';
import { Text } from '@/components/shared/Text';
import { radius, spacing } from '@/theme';

export function NewCheckoutCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Gradient style={styles.card}>
      <Column gap="xs">
        <Text variant="title" color="onGradient">
          {t('checkout.standalone.title')}
        </Text>
        <Text variant="bodySmall" color="onGradientVariant">
          {t('checkout.standalone.message')}
        </Text>
      </Column>
      <Button
        variant="onGradient"
        icon="scan-outline"
        label={t('checkout.form.title')}
        requiresNetwork
        onPress={() => navigation.navigate('Checkout')}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: 20, borderRadius: radius.xl },
});
