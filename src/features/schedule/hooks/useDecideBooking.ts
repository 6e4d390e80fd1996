import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { useApi } from '@/services/api/ApiProvider';
import { showSuccessToast } from '@/utils/feedback';

const pathsByDecision = {
  confirmed: '/staff/bookings/{id}/confirm',
  declined: '/staff/bookings/{id}/decline',
  completed: '/staff/bookings/{id}/complete',
  no_show: '/staff/bookings/{id}/no-show',
} as const;

export type BookingDecision = keyof typeof pathsByDecision;

export function useDecideBooking(
  id: string,
  decision: BookingDecision,
  { showsErrorInline = false } = {},
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.POST(pathsByDecision[decision], { params: { path: { id } } }),
    onSuccess: () => showSuccessToast(t(`schedule.decision.${decision}.success`)),
    meta: { showsErrorInline },
  });
}

/** Its variable is the reason. */
export function useCancelStaffBooking(id: string): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (reason) =>
      api.POST('/staff/bookings/{id}/cancel', { params: { path: { id } }, body: { reason } }),
    onSuccess: () => showSuccessToast(t('schedule.cancel.success')),
    meta: { showsErrorInline: true },
  });
}
