import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { CheckinCode } from '@/services/api/schema';

const MIN_REFETCH_INTERVAL_MS = 250;
const RETRY_INTERVAL_MS = 5000;

/** Refetches at each rotation, and after a failure, because the phone may stand unattended at the front desk. */
export function useCheckinCode(): UseQueryResult<CheckinCode> {
  const api = useApi();
  return useQuery({
    queryKey: ['checkinCode'],
    queryFn: () => readBody(api.GET('/staff/checkin-code')),
    refetchInterval: ({ state: { data, error } }) =>
      data && !error ? Math.max(data.rotatesInMs, MIN_REFETCH_INTERVAL_MS) : RETRY_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  });
}
