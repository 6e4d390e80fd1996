import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Column } from '@/components/layout/Layout';
import { Artwork } from '@/components/shared/Artwork';
import { RemoteImage } from '@/components/shared/RemoteImage';
import { Text } from '@/components/shared/Text';
import type { SalonSummary } from '@/services/api/schema';
import { radius } from '@/theme';
import { getGiftCardColor } from '@/theme/giftCardColors';
import { formatCents } from '@/utils/numberFormat';
import polishBottle from '@assets/artwork/polish-bottle.png';

interface Props {
  salon: SalonSummary;
  label: string;
  amountCents: number;
  style?: StyleProp<ViewStyle>;
}

export function GiftCardFace({ salon, label, amountCents, style }: Props): ReactElement {
  const color = getGiftCardColor(salon.id);
  return (
    <Column gap="lg" justify="space-between" style={[styles.face, { backgroundColor: color }, style]}>
      {salon.photo && <RemoteImage url={salon.photo.thumbnailUrl} style={StyleSheet.absoluteFill} />}
      <LinearGradient
        colors={[color, `${color}CC`, `${color}26`]}
        locations={[0.3, 0.65, 1]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={StyleSheet.absoluteFill}
      />
      {!salon.photo && <Artwork source={polishBottle} style={styles.artwork} />}
      <Text variant="title" color="onGradient" numberOfLines={3} style={styles.salonName}>
        {salon.name}
      </Text>
      <Column>
        <Text variant="label" color="onGradient">
          {label}
        </Text>
        <Text variant="display" color="onGradient">
          {formatCents(amountCents)}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 176, overflow: 'hidden', padding: 20, borderRadius: radius.lg },
  artwork: { position: 'absolute', right: 12, bottom: 12, width: 72, height: 104 },
  salonName: { maxWidth: '72%' },
});
