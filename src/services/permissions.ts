export type PermissionName = 'camera' | 'location' | 'notifications';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one, and returns the resulting status. */
  request(name: PermissionName): Promise<PermissionStatus>;
}
