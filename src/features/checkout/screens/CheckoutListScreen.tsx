import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { Column } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { TabHeader } from '@/components/layout/TabHeader';
import type { Checkout } from '@/services/api/schema';

import { CheckoutRow } from '../components/CheckoutRow';
import { NewCheckoutCard } from '../components/NewCheckoutCard';
import { VoidCheckoutSheet } from '../components/VoidCheckoutSheet';
import { useCheckoutList } from '../hooks/useCheckouts';

export function CheckoutListScreen(): ReactElement {
  const { t } = useTranslation();
  const [checkoutToVoid, setCheckoutToVoid] = useState<Checkout>();

  return (
    <Screen>
      <TabHeader title={t('common.tabs.checkouts')} />
      <QueryList
        query={useCheckoutList()}
        rowHeight={76}
        ListHeaderComponent={
          <Column gap="lg">
            <NewCheckoutCard />
            <SectionHeader title={t('checkout.list.title')} />
          </Column>
        }
        renderItem={({ item }) => <CheckoutRow checkout={item} onVoid={() => setCheckoutToVoid(item)} />}
        emptyState={
          <EmptyState
            icon="receipt"
            title={t('checkout.list.empty.title')}
            message={t('checkout.list.empty.message')}
            isCompact
          />
        }
      />
      {checkoutToVoid && (
        <VoidCheckoutSheet checkout={checkoutToVoid} onClose={() => setCheckoutToVoid(undefined)} />
      )}
    </Screen>
  );
}
