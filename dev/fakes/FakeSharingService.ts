import type { SharingService } from '@/services/sharing';

export class FakeSharingService implements SharingService {
  readonly sharedImageUrls: string[] = [];
  readonly sharedTexts: string[] = [];

  shareImage(url: string): Promise<void> {
    this.sharedImageUrls.push(url);
    return Promise.resolve();
  }

  shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    return Promise.resolve();
  }
}
