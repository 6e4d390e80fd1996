import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { formatCustomerName } from '@/features/schedule/utils/customerLabels';
import type { StaffVisit } from '@/services/api/schema';

import { useRejectVisit } from '../hooks/useStaffVisits';

interface Props {
  visit: StaffVisit;
  onClose: () => void;
}

/** Leaves the current screen after the rejection. */
export function RejectVisitSheet({ visit, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rejectVisit = useRejectVisit();
  return (
    <ConfirmSheet
      title={t('checkout.reject.title')}
      message={t('checkout.reject.message', { name: formatCustomerName(visit.customerName) })}
      confirmLabel={t('checkout.reject.confirm')}
      isDestructive
      mutation={rejectVisit}
      onConfirm={() => rejectVisit.mutate(visit.id, { onSuccess: () => navigation.goBack() })}
      onClose={onClose}
    />
  );
}
