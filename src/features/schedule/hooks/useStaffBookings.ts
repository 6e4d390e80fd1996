import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { StaffBooking } from '@/services/api/schema';

/** nextStatuses changes at the booking's start, which no live event announces. */
const REFETCH_INTERVAL_MS = 60_000;

export function useStaffBooking(id: string): UseQueryResult<StaffBooking> {
  const api = useApi();
  return useQuery({
    queryKey: ['bookings', 'staff', id],
    queryFn: () => readBody(api.GET('/staff/bookings/{id}', { params: { path: { id } } })),
    refetchInterval: REFETCH_INTERVAL_MS,
    gcTime: 24 * 60 * 60_000, // A salon opens too many bookings for the offline cache to keep them all.
  });
}

export function useBookingRequests(): UseQueryResult<StaffBooking[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['bookings', 'requests'],
    queryFn: async () => (await readBody(api.GET('/staff/booking-requests'))).items,
  });
}

export function useBookingConflicts(): UseQueryResult<StaffBooking[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['bookings', 'conflicts'],
    queryFn: async () => (await readBody(api.GET('/staff/booking-conflicts'))).items,
  });
}
