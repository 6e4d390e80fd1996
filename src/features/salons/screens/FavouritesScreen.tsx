import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { PhotoCardsSkeleton } from '@/components/feedback/PhotoCardsSkeleton';
import { QueryList } from '@/components/feedback/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';

import { FindSalonButton } from '../components/FindSalonButton';
import { SALON_CARD_HEIGHT, SalonCard } from '../components/SalonCard';
import { useSalons } from '../hooks/useSalons';

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const favouritesQuery = useSalons({ filters: ['favourites'] });
  return (
    <Screen>
      <ScreenHeader title={t('salons.favourites.title')} />
      <QueryList
        query={favouritesQuery}
        rowHeight={SALON_CARD_HEIGHT}
        skeleton={<PhotoCardsSkeleton />}
        renderItem={({ item }) => <SalonCard salon={item} />}
        emptyState={
          <EmptyState
            icon="heart"
            title={t('salons.favourites.emptyTitle')}
            message={t('salons.favourites.emptyMessage')}
          >
            <FindSalonButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
