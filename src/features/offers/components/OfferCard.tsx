import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Layout';
import { Card } from '@/components/shared/Card';
import { Pill } from '@/components/shared/Pill';
import { RemoteImage } from '@/components/shared/RemoteImage';
import { Text } from '@/components/shared/Text';
import { useDistanceText } from '@/features/salons/hooks/usePosition';
import type { Offer } from '@/services/api/schema';
import { radius, spacing } from '@/theme';
import { joinDetails } from '@/utils/joinDetails';

import { OfferStatusPill } from './OfferStatusPill';
import { formatDiscount } from '../utils/formatDiscount';

interface Props {
  offer: Offer;
  onPress?: () => void;
}

export function OfferCard({ offer, onPress }: Props): ReactElement {
  const distanceText = useDistanceText(offer.salon);
  return (
    <Card padding="none" onPress={onPress}>
      <RemoteImage
        url={offer.photo?.thumbnailUrl}
        contentPosition={{ top: '10%', left: '50%' }}
        style={styles.photo}
      />
      <Pill tone="photo" label={formatDiscount(offer)} style={styles.discount} />
      <Column gap="sm" align="flex-start" style={styles.body}>
        <Column style={styles.text}>
          <Text variant="bodySmallBold" numberOfLines={2}>
            {offer.title}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {joinDetails(offer.salon.name, distanceText ?? offer.salon.city)}
          </Text>
        </Column>
        <OfferStatusPill offer={offer} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2.1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  discount: { position: 'absolute', top: 10, left: 10 },
  body: { padding: spacing.md },
  text: { alignSelf: 'stretch' },
});
