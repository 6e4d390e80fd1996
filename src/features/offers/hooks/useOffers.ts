import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useArea } from '@/features/salons/hooks/useArea';
import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { Offer } from '@/services/api/schema';
import { useDetailCacheWriter } from '@/services/api/useDetailCacheWriter';
import { type PagedQuery, usePagedQuery } from '@/services/api/usePagedQuery';

import { useUnexpiredOffers } from './useUnexpiredOffers';
import { alignToDeviceClock } from '../utils/alignToDeviceClock';

/** Lists the active offers of favourite salons and of the customer's area, or of all salons without an area. */
export function useOffers(): PagedQuery<Offer> {
  const api = useApi();
  const cacheDetails = useDetailCacheWriter('offers');
  const { position, searchText } = useArea();
  const parameters = { ...position, q: searchText };
  const query = usePagedQuery({
    queryKey: ['offers', 'list', parameters],
    fetchPage: async (cursor) => {
      const page = await readBody(api.GET('/offers', { params: { query: { ...parameters, cursor } } }));
      const items = page.items.map(alignToDeviceClock);
      cacheDetails(items);
      return { ...page, items };
    },
    retainsPreviousItems: true,
  });
  const offers = useUnexpiredOffers(query.data ?? []);
  return query.data ? { ...query, data: offers } : query;
}

export function useOffer(offerId: string): UseQueryResult<Offer> {
  const api = useApi();
  return useQuery({
    queryKey: ['offers', offerId],
    queryFn: async () =>
      alignToDeviceClock(await readBody(api.GET('/offers/{id}', { params: { path: { id: offerId } } }))),
  });
}
