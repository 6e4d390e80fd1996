import { t } from 'i18next';

import type { StaffBooking } from '@/services/api/schema';

/** The API sends an empty `customerName` for a deleted account. */
export function formatCustomerName(customerName: string): string {
  return customerName || t('schedule.customer.deleted');
}

export function formatVisitCount({
  isGuest,
  visitCount,
}: Pick<StaffBooking, 'isGuest' | 'visitCount'>): string {
  if (isGuest) return t('schedule.customer.guest');
  return visitCount === 0
    ? t('schedule.customer.firstVisit')
    : t('schedule.customer.visitCount', { count: visitCount });
}
