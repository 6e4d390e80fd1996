import type { ReactNode } from 'react';

import { hasErrorCode } from '@/services/api/ApiError';

import { hasQueryFailed, QueryFailure, type QueryStatus } from './QueryFailure';
import { SkeletonBlocks } from './Skeleton';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollContent } from '../layout/ScrollContent';

interface Props<Data> {
  query: QueryStatus & { data: Data | undefined };
  /** The header title of the loading and failure states. */
  title?: string;
  skeletonHeights?: number[];
  /** Replaces the blocks of skeletonHeights. */
  skeleton?: ReactNode;
  /** Renders the whole Screen. */
  children: (data: Data) => ReactNode;
}

/** QueryContent for a stack screen whose header, background or footer depends on the data. */
export function QueryScreen<Data>({
  query,
  title,
  skeletonHeights = [],
  skeleton = <SkeletonBlocks heights={skeletonHeights} />,
  children,
}: Props<Data>): ReactNode {
  if (query.data !== undefined && !hasErrorCode(query.error, 'not_found')) return children(query.data);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>{hasQueryFailed(query) ? <QueryFailure query={query} /> : skeleton}</ScrollContent>
    </Screen>
  );
}
