import type { Design, TryOn } from '@/services/api/schema';

import { type FakeApiServer, findRow } from './FakeApiServer';
import { buildMedia } from './mediaRoutes';
import { TODAY } from './rowBuilders';

export interface TryOnTables {
  designs: Design[];
  tryOns: TryOn[];
}

function buildDesign(id: string, overrides: Partial<Design> = {}): Design {
  return {
    id,
    name: 'Peach Aura',
    style: 'ombre',
    imageUrl: `/designs/${id}/thumbnail`,
    shapes: ['square', 'round', 'almond', 'coffin', 'stiletto'],
    ...overrides,
  };
}

export function buildTryOn({ id = 'try-on-1', ...overrides }: Partial<TryOn> = {}): TryOn {
  const result = buildMedia(`${id}-result`);
  return {
    id,
    sourcePhoto: buildMedia('hand-1'),
    design: buildDesign('design-1'),
    shape: 'almond',
    length: 'medium',
    resultUrl: result.url,
    thumbnailUrl: result.thumbnailUrl,
    nailBoxes: [
      { centerXPx: 626, centerYPx: 263, widthPx: 50, lengthPx: 60, angleDeg: 10 },
      { centerXPx: 467, centerYPx: 193, widthPx: 50, lengthPx: 60, angleDeg: 0 },
    ],
    isSaved: false,
    createdAt: `${TODAY}T18:00:00Z`,
    ...overrides,
  };
}

export function registerTryOnRoutes(server: FakeApiServer): TryOnTables {
  const tables: TryOnTables = {
    designs: [
      buildDesign('design-1'),
      buildDesign('design-2', { name: 'Cherry', style: 'solid' }),
      buildDesign('design-3', { name: 'Daisy', style: 'art', shapes: ['round', 'almond'] }),
    ],
    tryOns: [],
  };

  server.setHandler('GET /designs', () => ({ items: tables.designs }));
  server.setHandler('GET /tryons', ({ query }) => ({
    items: tables.tryOns.filter(({ isSaved }) => !query.isSaved || query.isSaved === String(isSaved)),
  }));
  server.setHandler('POST /tryons', ({ body: { mediaId, designId, ...choices } }) => {
    const tryOn = buildTryOn({
      id: `preview-${server.listRequests('POST /tryons').length}`,
      sourcePhoto: buildMedia(mediaId),
      design: findRow(tables.designs, designId),
      ...choices,
    });
    tables.tryOns.unshift(tryOn);
    return tryOn;
  });
  server.setHandler('GET /tryons/{id}', ({ id }) => findRow(tables.tryOns, id));
  server.setHandler('PATCH /tryons/{id}', ({ id, body }) => Object.assign(findRow(tables.tryOns, id), body));
  server.setHandler('DELETE /tryons/{id}', ({ id }) => {
    tables.tryOns = tables.tryOns.filter((tryOn) => tryOn.id !== id);
    return undefined;
  });
  return tables;
}
