import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/shared/Button';

export function DecidedVisitNotice({ status }: { status: 'approved' | 'rejected' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="checkmark-done"
      title={t(`checkout.visit.${status}`)}
      message={t('errors.visit_already_decided')}
    >
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
