import type { PermissionName, PermissionService, PermissionStatus } from '@/services/permissions';

export type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

export class FakePermissionService implements PermissionService {
  constructor(
    public statuses: PermissionStatuses = {},
    private readonly promptResults: PermissionStatuses = {},
  ) {}

  getStatus(name: PermissionName): Promise<PermissionStatus> {
    return Promise.resolve(this.statuses[name] ?? 'undetermined');
  }

  async request(name: PermissionName): Promise<PermissionStatus> {
    if ((await this.getStatus(name)) === 'undetermined') {
      this.statuses = { ...this.statuses, [name]: this.promptResults[name] ?? 'granted' };
    }
    return this.getStatus(name);
  }
}
