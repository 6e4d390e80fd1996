import type { ReactElement } from 'react';

import { Skeleton, SkeletonShape } from '@/components/feedback/Skeleton';
import { Column, Row } from '@/components/layout/Layout';

const indexes = [0, 1, 2];

export function SalonDetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonShape height={150} />
      <SkeletonShape height={26} width="50%" />
      <SkeletonShape height={14} width="70%" />
      {[40, 100].map((height) => (
        <Row key={height} justify="space-between">
          {indexes.map((index) => (
            <SkeletonShape key={index} height={height} width="31%" />
          ))}
        </Row>
      ))}
      {indexes.map((index) => (
        <Row key={index}>
          <Column flex={1} gap="sm">
            <SkeletonShape height={16} width="45%" />
            <SkeletonShape height={12} width="60%" />
          </Column>
          <SkeletonShape height={40} width={68} />
        </Row>
      ))}
    </Skeleton>
  );
}
