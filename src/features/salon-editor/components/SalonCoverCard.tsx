import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Layout';
import { Card } from '@/components/shared/Card';
import { Pill } from '@/components/shared/Pill';
import { RemoteImage } from '@/components/shared/RemoteImage';
import { Text } from '@/components/shared/Text';
import { formatAddress } from '@/features/salons/utils/salonFormat';
import type { Salon } from '@/services/api/schema';
import { radius, spacing } from '@/theme';
import { joinDetails } from '@/utils/joinDetails';

export function SalonCoverCard({ salon }: { salon: Salon }): ReactElement {
  const { t } = useTranslation();
  const { isOpen } = salon.openStatus;
  return (
    <Card padding="none">
      <RemoteImage url={salon.photos[0]?.url} style={styles.photo} />
      <Pill
        tone={isOpen ? 'success' : 'photo'}
        label={isOpen ? t('salonEditor.openNow') : t('salonEditor.closedNow')}
        style={styles.status}
      />
      <Column style={styles.body}>
        <Text variant="title">{salon.name}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {joinDetails(formatAddress(salon), salon.phone)}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2.8, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  status: { position: 'absolute', top: spacing.md, left: spacing.md },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
