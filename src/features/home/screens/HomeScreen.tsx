import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/feedback/QueryContent';
import { SkeletonBlocks } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { BALANCE_CARD_HEIGHT, BalanceCard } from '@/features/rewards/components/BalanceCard';
import { useRewards } from '@/features/rewards/hooks/useRewards';
import { useArea } from '@/features/salons/hooks/useArea';
import { useSalons } from '@/features/salons/hooks/useSalons';
import { isNearby } from '@/features/salons/utils/distance';
import { formatCity } from '@/features/salons/utils/salonFormat';
import { CheckInButton } from '@/features/visits/components/CheckInButton';
import { invalidateApiQueries } from '@/services/api/queryClient';

import { AreaSalonsSection } from '../components/AreaSalonsSection';
import { BookAgainSection } from '../components/BookAgainSection';
import { Greeting } from '../components/Greeting';
import { NextBooking } from '../components/NextBooking';
import { OffersSection } from '../components/OffersSection';
import { PendingVisits } from '../components/PendingVisits';
import { Shortcuts } from '../components/Shortcuts';

/** The sections are siblings that each load their own data, so all requests start together. */
export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const rewardsQuery = useRewards();
  const { position, searchText } = useArea();
  const hasArea = position !== undefined || searchText !== undefined;
  const salonsQuery = useSalons({ searchText, enabled: hasArea });
  const salons = hasArea ? (salonsQuery.data ?? []) : [];
  const [nearestSalon] = salons;
  const nearestCity = nearestSalon ? formatCity(nearestSalon) : t('home.nearYou');

  return (
    <Screen>
      <ScrollContent onRefresh={() => invalidateApiQueries(queryClient)}>
        <Greeting areaName={position ? nearestCity : searchText} />
        <QueryContent
          query={rewardsQuery}
          isCompact
          skeleton={<SkeletonBlocks heights={[BALANCE_CARD_HEIGHT]} />}
        >
          {(rewards) => (
            <BalanceCard rewards={rewards} action={<CheckInButton variant="onGradient" isCompact />} />
          )}
        </QueryContent>
        <PendingVisits />
        <NextBooking />
        <Shortcuts />
        <OffersSection />
        <BookAgainSection />
        <AreaSalonsSection salons={position ? salons.filter((salon) => isNearby(position, salon)) : salons} />
      </ScrollContent>
    </Screen>
  );
}
