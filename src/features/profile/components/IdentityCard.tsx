import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Gradient } from '@/components/shared/Gradient';
import { Text } from '@/components/shared/Text';
import { useCurrentUser } from '@/features/auth/hooks/useCurrentUser';
import { radius, spacing } from '@/theme';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, email, phone } = useCurrentUser();

  return (
    <Gradient style={styles.card}>
      <Row gap="lg">
        <Avatar name={displayName} size={64} />
        <Column flex={1} accessible>
          <Text variant="headline" color="onGradient">
            {displayName}
          </Text>
          <Text variant="bodySmall" color="onGradientVariant">
            {[email, phone].filter(Boolean).join('\n')}
          </Text>
        </Column>
      </Row>
      <Button
        variant="onGradient"
        icon="create-outline"
        label={t('profile.edit')}
        isCompact
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: 20, borderRadius: radius.xl },
});
