import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { BookingPrice, BookingRequest } from '@/services/api/schema';

export function useBookingPrice(body: BookingRequest): UseQueryResult<BookingPrice> {
  const api = useApi();
  return useQuery({
    queryKey: ['bookingPrice', body],
    queryFn: () => readBody(api.POST('/bookings/preview', { body })),
    placeholderData: keepPreviousData,
  });
}
