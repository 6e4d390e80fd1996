import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/shared/Button';

interface Props {
  /** Clears the search text and the filters. Absent when there are none. */
  onReset: (() => void) | undefined;
}

export function NoSalonsFound({ onReset }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('salons.search.emptyTitle')}
      message={t(onReset ? 'salons.search.emptyMessage' : 'salons.search.noSalons')}
    >
      {onReset && <Button label={t('salons.search.reset')} onPress={onReset} />}
    </EmptyState>
  );
}
