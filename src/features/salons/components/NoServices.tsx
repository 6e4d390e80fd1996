import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';

export function NoServices(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      icon="list"
      title={t('salons.services.emptyTitle')}
      message={t('salons.services.emptyMessage')}
    />
  );
}
