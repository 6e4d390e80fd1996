import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { Design } from '@/services/api/schema';

export function useDesigns(): UseQueryResult<Design[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['designs'],
    queryFn: async () => (await readBody(api.GET('/designs'))).items,
  });
}
