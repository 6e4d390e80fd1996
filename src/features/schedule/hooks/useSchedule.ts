import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { LocalDate, Schedule, StaffBooking } from '@/services/api/schema';

/** No live event announces midnight at the salon. */
const REFETCH_INTERVAL_MS = 60_000;
const OTHER_DATE_GC_TIME_MS = 60 * 60_000;

interface ScheduleState {
  schedule: Schedule | undefined;
  bookingsQuery: UseQueryResult<StaffBooking[]>;
}

/** Without `date`, it follows the salon's current date. Only that schedule stays in the offline cache. */
export function useSchedule(date: LocalDate | undefined): ScheduleState {
  const api = useApi();
  const options = {
    queryKey: ['bookings', 'schedule', date ?? 'today'] as const,
    queryFn: () => readBody(api.GET('/staff/schedule', { params: { query: { date } } })),
    refetchInterval: REFETCH_INTERVAL_MS,
    gcTime: date ? OTHER_DATE_GC_TIME_MS : Infinity,
  };
  return {
    schedule: useQuery(options).data,
    bookingsQuery: useQuery({ ...options, select: (schedule) => schedule.bookings }),
  };
}
