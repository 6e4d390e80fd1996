import type { PermissionService } from '@/services/permissions';
import type { PushMessage, PushService } from '@/services/push';

import { Emitter } from './Emitter';

export class FakePushService implements PushService {
  private readonly messages = new Emitter<PushMessage>();

  constructor(
    private readonly permissions: PermissionService,
    readonly token = 'dev-push-token',
  ) {}

  async register(): Promise<string | null> {
    return (await this.permissions.request('notifications')) === 'granted' ? this.token : null;
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    return this.messages.subscribe(handler);
  }

  fireMessage(message: PushMessage): void {
    this.messages.emit(message);
  }
}
