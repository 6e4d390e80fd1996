import { useEffect, useState } from 'react';

import type { SalonSearchResult } from '@/services/api/schema';
import type { PagedQuery } from '@/services/api/usePagedQuery';
import { usePreference } from '@/services/preferences';

import { searchedCityPreference } from './useArea';
import { usePosition } from './usePosition';
import { type SalonFilter, useSalons } from './useSalons';
import { useSearchText } from './useSearchText';
import { formatCity } from '../utils/salonFormat';

export interface DiscoverSearch extends ReturnType<typeof useSearchText> {
  filters: SalonFilter[];
  setFilters: (filters: SalonFilter[]) => void;
  /** Null until a position, a search text or the favourites filter limits the list. */
  salonsQuery: PagedQuery<SalonSearchResult> | null;
}

export function useDiscoverSearch(): DiscoverSearch {
  const search = useSearchText();
  const { searchText } = search;
  const [filters, setFilters] = useState<SalonFilter[]>([]);
  const enabled = usePosition() !== null || searchText !== '' || filters.includes('favourites');
  const salonsQuery = useSalons({ searchText, filters, enabled });

  const [, setSearchedCity] = usePreference(searchedCityPreference);
  const firstResult = searchText && !salonsQuery.isPlaceholderData ? salonsQuery.data?.[0] : undefined;
  const resultCity = firstResult && formatCity(firstResult);
  useEffect(() => {
    if (resultCity) setSearchedCity(resultCity);
  }, [resultCity, setSearchedCity]);

  return { ...search, filters, setFilters, salonsQuery: enabled ? salonsQuery : null };
}
