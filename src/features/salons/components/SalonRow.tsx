import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/shared/ListRow';
import { RemoteImage } from '@/components/shared/RemoteImage';
import type { SalonSearchResult, SalonSummary } from '@/services/api/schema';
import { radius } from '@/theme';
import { joinDetails } from '@/utils/joinDetails';

import { useDistanceText } from '../hooks/usePosition';
import { formatAddress } from '../utils/salonFormat';

interface Props {
  salon: SalonSummary | SalonSearchResult;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function SalonRow({ salon, hasChevron = true, onPress }: Props): ReactElement {
  const distanceText = useDistanceText(salon);
  return (
    <ListRow
      title={salon.name}
      subtitle={joinDetails(formatAddress(salon), distanceText)}
      leading={<RemoteImage url={salon.photo?.thumbnailUrl} style={styles.thumbnail} />}
      trailing={hasChevron ? undefined : false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radius.md },
});
