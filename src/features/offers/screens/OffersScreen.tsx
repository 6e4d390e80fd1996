import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { PhotoCardsSkeleton } from '@/components/feedback/PhotoCardsSkeleton';
import { QueryList } from '@/components/feedback/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { FindSalonButton } from '@/features/salons/components/FindSalonButton';
import type { ScreenProps } from '@/types/routes';

import { OfferCard } from '../components/OfferCard';
import { useOffers } from '../hooks/useOffers';

export function OffersScreen({ navigation }: ScreenProps<'Offers'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('offers.title')} />
      <QueryList
        query={useOffers()}
        rowHeight={270}
        skeleton={<PhotoCardsSkeleton />}
        renderItem={({ item }) => (
          <OfferCard offer={item} onPress={() => navigation.navigate('OfferDetail', { offerId: item.id })} />
        )}
        emptyState={
          <EmptyState icon="pricetag" title={t('offers.emptyTitle')} message={t('offers.emptyMessage')}>
            <FindSalonButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
