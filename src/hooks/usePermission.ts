import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { PermissionName, PermissionStatus } from '@/services/permissions';
import { useServices } from '@/services/ServicesContext';

interface PermissionState {
  /** Undefined until the first read completes. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Reads the permission again when the app returns to the foreground, because it can change in Settings. */
export function usePermission(name: PermissionName): PermissionState {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['device', 'permission', name] as const;
  const { data: status } = useQuery({ queryKey, queryFn: () => permissions.getStatus(name) });

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await permissions.request(name);
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, requestPermission };
}
