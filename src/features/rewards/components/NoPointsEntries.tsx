import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { FindSalonButton } from '@/features/salons/components/FindSalonButton';

export function NoPointsEntries({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="sparkles"
      title={t('rewards.history.emptyTitle')}
      message={t('rewards.history.emptyMessage')}
      isCompact={isCompact}
    >
      <FindSalonButton isCompact={isCompact} />
    </EmptyState>
  );
}
