import type { ReactElement } from 'react';

import { Skeleton, SkeletonShape } from '@/components/feedback/Skeleton';
import { Row } from '@/components/layout/Layout';

import { BALANCE_CARD_HEIGHT } from './BalanceCard';

export function RewardsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonShape height={BALANCE_CARD_HEIGHT} />
      <SkeletonShape height={26} width="30%" />
      <Row justify="space-between">
        {[0, 1, 2].map((index) => (
          <SkeletonShape key={index} height={116} width="31.5%" />
        ))}
      </Row>
    </Skeleton>
  );
}
