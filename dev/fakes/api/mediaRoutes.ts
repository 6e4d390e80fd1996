import type { Media } from '@/services/api/schema';

import type { FakeApiServer } from './FakeApiServer';

export function buildMedia(id: string): Media {
  return { id, url: `/media/${id}`, thumbnailUrl: `/media/${id}/thumbnail`, widthPx: 960, heightPx: 1280 };
}

export function registerMediaRoutes(server: FakeApiServer): void {
  server.setHandler('POST /media', () => buildMedia(`upload-${server.listRequests('POST /media').length}`));
}
