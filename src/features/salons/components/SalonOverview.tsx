import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { Carousel } from '@/components/shared/Carousel';
import { Pill } from '@/components/shared/Pill';
import { Text } from '@/components/shared/Text';
import type { Salon } from '@/services/api/schema';
import { controlHeight, radius } from '@/theme';
import { joinDetails } from '@/utils/joinDetails';

import { PortfolioThumbnail } from './PortfolioThumbnail';
import { usePhoneCall } from '../hooks/usePhoneCall';
import { useDistanceText } from '../hooks/usePosition';
import { formatAddress, formatStatusChange } from '../utils/salonFormat';

const PORTFOLIO_PREVIEW_COUNT = 8;

interface Props {
  salon: Salon;
  offerCount: number;
  onShowOffers: () => void;
}

export function SalonOverview({ salon, offerCount, onShowOffers }: Props): ReactElement {
  const { t } = useTranslation();
  const distanceText = useDistanceText(salon);
  const callSalon = usePhoneCall(salon.phone);
  const { isOpen } = salon.openStatus;

  return (
    <Column gap="md">
      <Column>
        <Text variant="headline" role="heading">
          {salon.name}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant" selectable>
          {joinDetails(formatAddress(salon), distanceText)}
        </Text>
      </Column>
      <Row gap="sm" wraps>
        <Pill
          tone={isOpen ? 'success' : 'warning'}
          label={`${t(isOpen ? 'salons.open' : 'salons.closed')} ${formatStatusChange(salon.openStatus, salon.today)}`}
          style={styles.openStatus}
        />
        {salon.phone !== '' && (
          <Button
            variant="outlined"
            isCompact
            icon="call-outline"
            label={t('salons.call')}
            onPress={callSalon}
          />
        )}
        {offerCount > 0 && (
          <Button
            variant="outlined"
            isCompact
            icon="pricetag-outline"
            label={t('salons.detail.offerCount', { count: offerCount })}
            onPress={onShowOffers}
          />
        )}
      </Row>
      {salon.portfolio.length > 0 && (
        <Carousel
          items={salon.portfolio.slice(0, PORTFOLIO_PREVIEW_COUNT)}
          itemWidth={100}
          renderItem={(item, index) => <PortfolioThumbnail salonId={salon.id} item={item} index={index} />}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  openStatus: { minHeight: controlHeight.compactButton, paddingHorizontal: 14, borderRadius: radius.full },
});
