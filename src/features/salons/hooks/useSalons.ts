import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { alignToDeviceClock } from '@/features/offers/utils/alignToDeviceClock';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { Salon, SalonSearchResult } from '@/services/api/schema';
import { type PagedQuery, usePagedQuery } from '@/services/api/usePagedQuery';

import { usePosition } from './usePosition';
import { sortByDistance } from '../utils/distance';

export type SalonFilter = 'openNow' | 'hasOffers' | 'favourites' | 'sellsGiftCards';

interface SalonSearch {
  searchText?: string;
  filters?: SalonFilter[];
  enabled?: boolean;
}

/** Lists salons, nearest first when the position is known. */
export function useSalons({
  searchText = '',
  filters = [],
  enabled,
}: SalonSearch): PagedQuery<SalonSearchResult> {
  const api = useApi();
  const position = usePosition();
  const parameters = {
    q: searchText || undefined,
    ...position,
    ...Object.fromEntries(filters.map((filter) => [filter, true])),
  };
  const query = usePagedQuery({
    queryKey: ['salons', 'list', parameters],
    fetchPage: (cursor) => readBody(api.GET('/salons', { params: { query: { ...parameters, cursor } } })),
    enabled,
    // While offline, the previous items would remain under a search that they do not match.
    retainsPreviousItems: useIsOnline(),
  });
  return position && query.data ? { ...query, data: sortByDistance(query.data, position) } : query;
}

export function useSalon(salonId: string): UseQueryResult<Salon> {
  const api = useApi();
  return useQuery({
    queryKey: ['salons', salonId],
    queryFn: async () => {
      const salon = await readBody(api.GET('/salons/{id}', { params: { path: { id: salonId } } }));
      return { ...salon, offers: salon.offers.map(alignToDeviceClock) };
    },
  });
}
