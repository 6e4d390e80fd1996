import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/shared/Button';
import { usePreference } from '@/services/preferences';
import type { ScreenProps } from '@/types/routes';

import { GiftCardListItem } from '../components/GiftCardListItem';
import { OpenPaymentCard } from '../components/OpenPaymentCard';
import { useGiftCards } from '../hooks/useGiftCards';
import { openPaymentIdPreference } from '../hooks/usePayment';

export function GiftCardsScreen({ navigation }: ScreenProps<'GiftCards'>): ReactElement {
  const { t } = useTranslation();
  const giftCardsQuery = useGiftCards();
  const [openPaymentId] = usePreference(openPaymentIdPreference);

  return (
    <Screen>
      <ScreenHeader title={t('giftCards.title')} />
      <QueryList
        query={giftCardsQuery}
        rowHeight={236}
        renderItem={({ item }) => <GiftCardListItem giftCard={item} />}
        ListHeaderComponent={openPaymentId ? <OpenPaymentCard paymentId={openPaymentId} /> : null}
        footnote={t('giftCards.terms')}
        emptyState={
          <EmptyState
            icon="gift"
            title={t('giftCards.list.emptyTitle')}
            message={t('giftCards.list.emptyMessage')}
          />
        }
      />
      <ActionBar>
        <Button
          icon="add"
          label={t('giftCards.buy.title')}
          requiresNetwork
          onPress={() => navigation.navigate('SelectGiftCardSalon')}
        />
      </ActionBar>
    </Screen>
  );
}
