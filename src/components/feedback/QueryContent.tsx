import type { ReactNode } from 'react';

import { hasErrorCode } from '@/services/api/ApiError';

import { hasQueryFailed, QueryFailure, type QueryStatus } from './QueryFailure';

interface Props<Data> {
  query: QueryStatus & { data: Data | undefined };
  skeleton: ReactNode;
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, its failure or `skeleton`. Cached data outlasts every failure but not_found. */
export function QueryContent<Data>({ query, skeleton, isCompact, children }: Props<Data>): ReactNode {
  if (query.data !== undefined && !hasErrorCode(query.error, 'not_found')) return children(query.data);
  return hasQueryFailed(query) ? <QueryFailure query={query} isCompact={isCompact} /> : skeleton;
}
