import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/feedback/QueryContent';
import { Column } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { TabHeader } from '@/components/layout/TabHeader';
import { Button } from '@/components/shared/Button';
import { ListCard } from '@/components/shared/ListCard';
import { invalidateApiQueries } from '@/services/api/queryClient';

import { BalanceCard } from '../components/BalanceCard';
import { NoPointsEntries } from '../components/NoPointsEntries';
import { PointsEntryRow } from '../components/PointsEntryRow';
import { RewardsSkeleton } from '../components/RewardsSkeleton';
import { TierList } from '../components/TierList';
import { Wallet } from '../components/Wallet';
import { usePointsEntries, useRewards } from '../hooks/useRewards';

const RECENT_ENTRY_COUNT = 3;

export function RewardsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const rewardsQuery = useRewards();
  const recentEntries = usePointsEntries().data?.slice(0, RECENT_ENTRY_COUNT);

  function openHistory(): void {
    navigation.navigate('PointsHistory');
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.rewards')} />
      <ScrollContent onRefresh={() => invalidateApiQueries(queryClient)}>
        <QueryContent query={rewardsQuery} skeleton={<RewardsSkeleton />}>
          {(rewards) => (
            <Column gap="md">
              <BalanceCard
                rewards={rewards}
                action={
                  <Button
                    variant="onGradient"
                    isCompact
                    icon="time-outline"
                    label={t('rewards.history.open')}
                    onPress={openHistory}
                  />
                }
              />
              <SectionHeader title={t('rewards.redeem.title')} />
              <TierList rewards={rewards} />
            </Column>
          )}
        </QueryContent>
        {!rewardsQuery.isLoadingError && <Wallet />}
        {recentEntries?.length === 0 && <NoPointsEntries isCompact />}
        {recentEntries && recentEntries.length > 0 && (
          <Column gap="md">
            <SectionHeader
              title={t('rewards.history.recent')}
              action={{ label: t('common.seeAll'), onPress: openHistory }}
            />
            <ListCard>
              {recentEntries.map((entry) => (
                <PointsEntryRow key={entry.id} entry={entry} />
              ))}
            </ListCard>
          </Column>
        )}
      </ScrollContent>
    </Screen>
  );
}
