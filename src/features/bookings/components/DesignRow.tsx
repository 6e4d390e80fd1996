import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/shared/ListRow';
import { RemoteImage } from '@/components/shared/RemoteImage';
import type { BookingDesign } from '@/services/api/schema';
import { createStylesHook, radius, spacing } from '@/theme';

interface Props {
  design: BookingDesign;
  onPress?: () => void;
}

export function DesignRow({ design, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ListRow
      title={design.name}
      subtitle={t('bookings.design', {
        shape: t(`common.nailShape.${design.shape}`),
        length: t(`common.nailLength.${design.length}`).toLowerCase(),
      })}
      leading={
        <View style={styles.frame}>
          <RemoteImage url={design.imageUrl} contentFit="contain" style={styles.image} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { padding: spacing.xs, borderRadius: radius.md, backgroundColor: colors.surfaceVariant },
  image: { width: 48, height: 48 },
}));
