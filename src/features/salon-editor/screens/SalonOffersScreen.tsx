import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ActionBar } from '@/components/shared/ActionBar';
import { Button } from '@/components/shared/Button';
import { QueryList } from '@/components/shared/QueryList';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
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
