import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/shared/Button';
import type { ScreenProps } from '@/types/routes';

import { StaffOfferCard } from '../components/StaffOfferCard';
import { useStaffOfferList } from '../hooks/useStaffOffers';

export function SalonOffersScreen({ navigation }: ScreenProps<'SalonOffers'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('salonEditor.offers.title')} />
      <QueryList
        query={useStaffOfferList()}
        rowHeight={160}
        renderItem={({ item }) => <StaffOfferCard offer={item} />}
        emptyState={
          <EmptyState
            icon="pricetag"
            title={t('salonEditor.offers.empty.title')}
            message={t('salonEditor.offers.empty.message')}
          />
        }
      />
      <ActionBar>
        <Button
          icon="add"
          label={t('salonEditor.offers.add')}
          requiresNetwork
          onPress={() => navigation.navigate('OfferForm')}
        />
      </ActionBar>
    </Screen>
  );
}
