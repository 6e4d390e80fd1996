import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/feedback/QueryContent';
import { SkeletonBlocks } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabHeader } from '@/components/layout/TabHeader';
import { BookingConflictsBanner } from '@/features/schedule/components/BookingConflictsBanner';

import { SalonCoverCard } from '../components/SalonCoverCard';
import { SalonEditorMenu } from '../components/SalonEditorMenu';
import { useStaffSalon } from '../hooks/useStaffSalon';

export function SalonEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const salonQuery = useStaffSalon();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.salonEditor')} />
      <BookingConflictsBanner />
      <ScrollContent onRefresh={salonQuery.refetch}>
        <QueryContent query={salonQuery} skeleton={<SkeletonBlocks heights={[194, 266, 200]} />}>
          {(salon) => (
            <>
              <SalonCoverCard salon={salon} />
              <SalonEditorMenu salon={salon} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
