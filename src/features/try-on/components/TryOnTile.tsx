import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/shared/Pill';
import { RemoteImage } from '@/components/shared/RemoteImage';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { TryOn } from '@/services/api/schema';
import { radius, spacing } from '@/theme';

import { formatShapeAndLength } from '../utils/manicure';

export const TILE_ASPECT_RATIO = 0.86;

export function TryOnTile({ tryOn, width }: { tryOn: TryOn; width: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('TryOnDetail', { tryOnId: tryOn.id })} style={{ width }}>
      <View style={styles.photo}>
        <RemoteImage url={tryOn.thumbnailUrl} isPrivate style={StyleSheet.absoluteFill} />
        {tryOn.isSaved && <Pill tone="photo" icon="bookmark" label={t('tryOn.save.saved')} />}
      </View>
      <Text variant="bodySmallBold" numberOfLines={2} style={styles.name}>
        {tryOn.design.name}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {formatShapeAndLength(tryOn)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: {
    aspectRatio: TILE_ASPECT_RATIO,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.sm,
    borderRadius: radius.lg,
  },
  // Yoga would subtract a margin on the photo from its aspectRatio height, and narrow it.
  name: { marginTop: spacing.sm },
});
