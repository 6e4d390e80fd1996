import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { Booking } from '@/services/api/schema';
import { useDetailCacheWriter } from '@/services/api/useDetailCacheWriter';
import { type PagedQuery, usePagedQuery } from '@/services/api/usePagedQuery';

export function useBookings(period: 'upcoming' | 'past'): PagedQuery<Booking> {
  const api = useApi();
  const cacheDetails = useDetailCacheWriter('bookings');
  return usePagedQuery({
    queryKey: ['bookings', period],
    fetchPage: async (cursor) => {
      const page = await readBody(api.GET('/bookings', { params: { query: { period, cursor } } }));
      cacheDetails(page.items);
      return page;
    },
  });
}

export function useBooking(bookingId: string): UseQueryResult<Booking> {
  const api = useApi();
  return useQuery({
    queryKey: ['bookings', bookingId],
    queryFn: () => readBody(api.GET('/bookings/{id}', { params: { path: { id: bookingId } } })),
  });
}
