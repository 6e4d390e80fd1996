import type { ReactElement } from 'react';

import { Skeleton, SkeletonShape } from './Skeleton';
import { Card } from '../shared/Card';

/** The loading state of a list of salon or offer cards. */
export function PhotoCardsSkeleton({ hasGutter }: { hasGutter?: boolean }): ReactElement {
  return (
    <Skeleton hasGutter={hasGutter}>
      {[0, 1].map((index) => (
        <Card key={index} padding="md" gap="sm">
          <SkeletonShape height={156} />
          <SkeletonShape height={18} width="50%" />
          <SkeletonShape height={12} width="70%" />
          <SkeletonShape height={32} width="35%" />
        </Card>
      ))}
    </Skeleton>
  );
}
