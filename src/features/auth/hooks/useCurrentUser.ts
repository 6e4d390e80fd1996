import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { User } from '@/services/api/schema';
import { useSession } from '@/services/SessionProvider';

export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUserQuery(): UseQueryResult<User> {
  const api = useApi();
  const { session } = useSession();
  return useQuery({ queryKey: ['me'], queryFn: () => readBody(api.GET('/me')), enabled: session !== null });
}

/** For screens that are mounted only while a user is signed in. */
export function useCurrentUser(): User {
  return useRequiredContext(CurrentUserContext, 'CurrentUserContext');
}
