import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryScreen } from '@/components/feedback/QueryScreen';
import { ActionBar } from '@/components/layout/ActionBar';
import { Column, Row } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ListCard } from '@/components/shared/ListCard';
import { RemoteImage } from '@/components/shared/RemoteImage';
import { Text } from '@/components/shared/Text';
import { SalonRow } from '@/features/salons/components/SalonRow';
import type { Offer } from '@/services/api/schema';
import { radius } from '@/theme';
import type { ScreenProps } from '@/types/routes';
import { formatDate, formatLocalTime } from '@/utils/dateFormat';

import { OfferButton } from '../components/OfferButton';
import { OfferStatusPill } from '../components/OfferStatusPill';
import { useOfferClaims } from '../hooks/useOfferClaims';
import { useOffer } from '../hooks/useOffers';
import { useUnexpiredOffers } from '../hooks/useUnexpiredOffers';
import { formatDiscount } from '../utils/formatDiscount';

export function OfferDetailScreen({ route }: ScreenProps<'OfferDetail'>): ReactElement {
  const offerQuery = useOffer(route.params.offerId);
  return (
    <QueryScreen query={offerQuery} skeletonHeights={[298, 80, 88]}>
      {(offer) => <OfferDetail key={offer.id} fetchedOffer={offer} onRefresh={offerQuery.refetch} />}
    </QueryScreen>
  );
}

function OfferDetail({
  fetchedOffer,
  onRefresh,
}: {
  fetchedOffer: Offer;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offer: Offer = useUnexpiredOffers([fetchedOffer])[0] ?? { ...fetchedOffer, status: 'ended' };
  const claim = useOfferClaims().data?.find(({ offerId }) => offerId === offer.id);
  // A claim keeps the terms that it was unlocked with.
  const terms = claim ?? offer;

  function getValidityText(): string | undefined {
    if (claim?.isReserved) return t('offers.reserved');
    if (claim)
      return t('offers.usableUntil', { date: formatDate(claim.localExpiresAt.date, 'monthDayYear') });
    if (offer.claimStatus || offer.status === 'ended' || offer.remainingClaimCount === 0) return undefined;
    return t('offers.unlockBy', {
      time: formatLocalTime(offer.localEnd),
      date: formatDate(offer.localEnd.date, 'monthDay'),
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t(`offers.kind.${offer.kind}`)} />
      <ScrollContent onRefresh={onRefresh}>
        <RemoteImage url={offer.photo?.url} style={styles.photo} />
        <Column gap="xs">
          <Row gap="sm" justify="space-between" wraps>
            <Text variant="display" color="primary">
              {formatDiscount(terms)}
            </Text>
            <OfferStatusPill offer={offer} />
          </Row>
          <Text variant="title" role="heading">
            {terms.title}
          </Text>
          {offer.description !== '' && <Text color="onSurfaceVariant">{offer.description}</Text>}
        </Column>
        <ListCard>
          <SalonRow
            salon={offer.salon}
            onPress={() => navigation.navigate('SalonDetail', { salonId: offer.salon.id })}
          />
        </ListCard>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {getValidityText()}
        </Text>
      </ScrollContent>
      <ActionBar>
        <OfferButton offer={offer} claim={claim} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.2, borderRadius: radius.xl },
});
