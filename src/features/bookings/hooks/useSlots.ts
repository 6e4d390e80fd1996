import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { DayAvailability, LocalDate, Slot } from '@/services/api/schema';

export interface SlotSearch {
  salonId: string;
  serviceId: string;
  rescheduleBookingId?: string;
}

export function useAvailability({ salonId: id, ...query }: SlotSearch): UseQueryResult<DayAvailability[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['slots', id, query],
    queryFn: async () =>
      (await readBody(api.GET('/salons/{id}/availability', { params: { path: { id }, query } }))).items,
  });
}

export function useSlots({ salonId: id, ...query }: SlotSearch, date: LocalDate): UseQueryResult<Slot[]> {
  const api = useApi();
  const params = { path: { id }, query: { ...query, date } };
  return useQuery({
    queryKey: ['slots', id, query, date],
    queryFn: async () => (await readBody(api.GET('/salons/{id}/slots', { params }))).items,
  });
}
