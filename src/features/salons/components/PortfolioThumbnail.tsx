import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RemoteImage } from '@/components/shared/RemoteImage';
import { Touchable } from '@/components/shared/Touchable';
import type { PortfolioItem } from '@/services/api/schema';
import { radius } from '@/theme';

interface Props {
  salonId: string;
  item: PortfolioItem;
  index: number;
}

export function PortfolioThumbnail({ salonId, item, index }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={item.caption || t('salons.portfolio.photo', { number: index + 1 })}
      onPress={() => navigation.navigate('PortfolioViewer', { salonId, initialIndex: index })}
    >
      <RemoteImage url={item.photo.thumbnailUrl} style={styles.photo} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radius.md },
});
