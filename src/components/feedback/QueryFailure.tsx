import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/services/api/ApiError';
import { getErrorMessage } from '@/utils/feedback';

import { EmptyState } from './EmptyState';
import { Button } from '../shared/Button';

/** The part of a React Query result that describes its progress. */
export interface QueryStatus {
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** A query is paused while the app is offline. */
export function hasQueryFailed(query: QueryStatus): boolean {
  return query.isPaused || query.error !== null;
}

export function QueryFailure({
  query,
  isCompact,
}: {
  query: QueryStatus;
  isCompact?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
        isCompact={isCompact}
      />
    );
  }
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState
        icon="search"
        title={t('common.notFound')}
        message={t('errors.not_found')}
        isCompact={isCompact}
      />
    );
  }
  return (
    <EmptyState
      icon="alert"
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
      isCompact={isCompact}
    >
      <Button label={t('common.retry')} isCompact={isCompact} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
