import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { Card } from '@/components/shared/Card';
import { Pill } from '@/components/shared/Pill';
import { RemoteImage } from '@/components/shared/RemoteImage';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { formatDiscount } from '@/features/offers/utils/formatDiscount';
import type { SalonSearchResult } from '@/services/api/schema';
import { radius, spacing } from '@/theme';

import { FavouriteButton } from './FavouriteButton';
import { NextSlots } from './NextSlots';
import { OpenStatusText } from './OpenStatusText';
import { useDistanceText } from '../hooks/usePosition';
import { formatCity } from '../utils/salonFormat';

export const SALON_CARD_HEIGHT = 270;

export function SalonCard({ salon }: { salon: SalonSearchResult }): ReactElement {
  const navigation = useNavigation();
  const distanceText = useDistanceText(salon);
  return (
    <Card padding="none">
      <Touchable onPress={() => navigation.navigate('SalonDetail', { salonId: salon.id })}>
        <RemoteImage url={salon.photo?.thumbnailUrl} style={styles.photo} />
        <Column style={styles.body}>
          <Row justify="space-between" wraps style={styles.titleRow}>
            <Text variant="subtitle">{salon.name}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {distanceText ?? formatCity(salon)}
            </Text>
          </Row>
          <OpenStatusText salon={salon} />
        </Column>
        {salon.offerDiscount && (
          <Pill tone="photo" label={formatDiscount(salon.offerDiscount)} style={styles.discount} />
        )}
      </Touchable>
      <NextSlots salon={salon} />
      <View style={styles.favourite}>
        <FavouriteButton salon={salon} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2.25, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: { columnGap: spacing.sm },
  discount: { position: 'absolute', top: spacing.md, left: spacing.md },
  favourite: { position: 'absolute', top: 10, right: 10 },
});
