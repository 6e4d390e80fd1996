import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Divider } from '@/components/shared/Divider';
import { Pill } from '@/components/shared/Pill';
import { RemoteImage } from '@/components/shared/RemoteImage';
import { Text } from '@/components/shared/Text';
import { formatDiscount } from '@/features/offers/utils/formatDiscount';
import type { Offer } from '@/services/api/schema';
import { radius, type Tone } from '@/theme';
import { formatDate, formatLocalTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/joinDetails';

import { RemovalButton } from './RemovalButton';
import { useEndOffer } from '../hooks/useStaffOffers';

const tonesByStatus: Record<Offer['status'], Tone> = {
  scheduled: 'warning',
  active: 'success',
  ended: 'neutral',
};

export function StaffOfferCard({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const endOffer = useEndOffer();
  const { status, title, claimCount, maxClaims } = offer;
  const statusTime = status === 'scheduled' ? offer.localStart : offer.localEnd;
  const editLabel = status === 'ended' ? t('salonEditor.offers.repeat') : t('salonEditor.offers.edit');

  return (
    <Card padding="md" gap="md">
      <Row gap="md" accessible>
        <RemoteImage url={offer.photo?.thumbnailUrl} style={styles.photo} />
        <Column gap="xs" flex={1}>
          <Row gap="xs" wraps>
            <Pill tone={tonesByStatus[status]} label={t(`salonEditor.offers.status.${status}`)} />
            {offer.kind === 'flash' && (
              <Pill tone="error" icon="flash" label={t('salonEditor.offers.kind.flash')} />
            )}
          </Row>
          <Text variant="bodySmallBold">{joinDetails(formatDiscount(offer), title)}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t(`salonEditor.offers.statusTime.${status}`, {
              date: formatDate(statusTime.date, 'short'),
              time: formatLocalTime(statusTime),
            })}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row justify="space-between" wraps>
        <Text variant="captionBold">
          {maxClaims
            ? t('salonEditor.offers.claimsOfLimit', { claimCount, maxClaims })
            : t('salonEditor.offers.claims', { claimCount })}
        </Text>
        <Row>
          {status !== 'ended' && (
            <RemovalButton
              textKey="offers.end"
              itemName={title}
              isCompact
              mutation={endOffer}
              variables={offer.id}
            />
          )}
          <Button
            variant="tonal"
            label={editLabel}
            accessibilityLabel={`${editLabel}, ${title}`}
            isCompact
            requiresNetwork
            onPress={() => navigation.navigate('OfferForm', { offerId: offer.id })}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 72, height: 72, borderRadius: radius.md },
});
