import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { Notification } from '@/services/api/schema';
import { type PagedQuery, usePagedQuery } from '@/services/api/usePagedQuery';

export function useNotificationList(): PagedQuery<Notification> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: (cursor) => readBody(api.GET('/notifications', { params: { query: { cursor } } })),
  });
}

export function useUnreadNotificationCount(): number {
  const api = useApi();
  const { data: unreadCount = 0 } = useQuery({
    queryKey: ['notifications', 'unreadCount'],
    queryFn: async () => (await readBody(api.GET('/notifications'))).unreadCount,
  });
  return unreadCount;
}

/** Its variable is the notification ID. */
export function useMarkNotificationRead(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => api.POST('/notifications/{id}/read', { params: { path: { id } } }),
  });
}

export function useMarkAllNotificationsRead(): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.POST('/notifications/read') });
}
