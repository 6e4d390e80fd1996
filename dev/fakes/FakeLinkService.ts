import type { LinkService } from '@/services/links';

import { Emitter } from './Emitter';

export class FakeLinkService implements LinkService {
  readonly incomingLinks = new Emitter<string>();
  /** openSettings adds "app-settings:". */
  readonly openedUrls: string[] = [];

  constructor(private readonly launchLink?: string) {}

  onLink(handler: (url: string) => void): () => void {
    if (this.launchLink) handler(this.launchLink);
    return this.incomingLinks.subscribe(handler);
  }

  openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    return Promise.resolve();
  }

  openSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }
}
