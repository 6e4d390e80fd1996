import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton, SkeletonShape } from '@/components/feedback/Skeleton';
import { Column, Row } from '@/components/layout/Layout';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { Carousel } from '@/components/shared/Carousel';
import { OfferCard } from '@/features/offers/components/OfferCard';
import { useOffers } from '@/features/offers/hooks/useOffers';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

export function OffersSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardWidth = useIsNarrowLayout() ? 256 : 216;
  const { data: offers = [], isLoading } = useOffers();

  if (isLoading) {
    return (
      <Skeleton>
        <SkeletonShape height={26} width="40%" />
        <Row gap="md">
          <SkeletonShape height={196} width={cardWidth} />
          <SkeletonShape height={196} width={cardWidth} />
        </Row>
      </Skeleton>
    );
  }
  if (offers.length === 0) return null;
  return (
    <Column gap="md">
      <SectionHeader
        title={t('home.offers')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Offers') }}
      />
      <Carousel
        items={offers}
        itemWidth={cardWidth}
        renderItem={(offer) => (
          <OfferCard
            offer={offer}
            onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
          />
        )}
      />
    </Column>
  );
}
