import type { ReactElement, ReactNode } from 'react';

import { QueryContent } from '@/components/feedback/QueryContent';
import { SkeletonBlocks } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import type { Salon } from '@/services/api/schema';

import { useStaffSalon } from '../hooks/useStaffSalon';

interface Props {
  title: string;
  children: (salon: Salon) => ReactNode;
}

/** A stack screen whose body needs the staff user's salon. */
export function StaffSalonScreen({ title, children }: Props): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryContent
        query={useStaffSalon()}
        skeleton={<SkeletonBlocks heights={[72, 72, 72, 72]} hasGutter />}
      >
        {children}
      </QueryContent>
    </Screen>
  );
}
