import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Column } from '@/components/layout/Layout';
import { OfferCard } from '@/features/offers/components/OfferCard';
import type { Offer } from '@/services/api/schema';
import { spacing } from '@/theme';

export function SalonOffers({ offers }: { offers: Offer[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (offers.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="pricetag"
        title={t('offers.emptyTitle')}
        message={t('salons.detail.noOffers')}
      />
    );
  }
  return (
    <Column gap="md" style={{ paddingTop: spacing.md }}>
      {offers.map((offer) => (
        <OfferCard
          key={offer.id}
          offer={offer}
          onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
        />
      ))}
    </Column>
  );
}
