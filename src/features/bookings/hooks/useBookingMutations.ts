import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { Booking, BookingRequest, RescheduleRequest } from '@/services/api/schema';
import { useDetailCacheWriter } from '@/services/api/useDetailCacheWriter';
import { useIdempotentMutation } from '@/services/api/useIdempotentMutation';

export function useCreateBooking(): UseMutationResult<Booking, Error, BookingRequest> {
  const api = useApi();
  const cacheDetails = useDetailCacheWriter('bookings');
  return useIdempotentMutation({
    mutationFn: (body: BookingRequest, header) =>
      readBody(api.POST('/bookings', { body, params: { header } })),
    onSuccess: (booking) => cacheDetails([booking]),
  });
}

export function useRescheduleBooking(id: string): UseMutationResult<Booking, Error, RescheduleRequest> {
  const api = useApi();
  const cacheDetails = useDetailCacheWriter('bookings');
  return useIdempotentMutation({
    mutationFn: (body: RescheduleRequest, header) =>
      readBody(api.POST('/bookings/{id}/reschedule', { body, params: { path: { id }, header } })),
    onSuccess: (booking) => cacheDetails([booking]),
  });
}

export function useCancelBooking(id: string): UseMutationResult<Booking, Error, void> {
  const api = useApi();
  const cacheDetails = useDetailCacheWriter('bookings');
  return useMutation({
    mutationFn: () => readBody(api.POST('/bookings/{id}/cancel', { params: { path: { id } } })),
    onSuccess: (booking) => cacheDetails([booking]),
    meta: { showsErrorInline: true },
  });
}
