import { randomUUID } from 'node:crypto';

import type { Offer, Salon } from '@/services/api/schema';

import { type FakeApiServer, findRow } from './FakeApiServer';
import { buildMedia } from './mediaRoutes';
import { buildOffer, buildSalon, buildService } from './rowBuilders';

export interface SalonEditorTables {
  readonly salon: Salon;
  readonly offers: Offer[];
}

function insertRow<Row>(rows: Row[], row: Row): Row {
  rows.push(row);
  return row;
}

function deleteRow(rows: { id: string }[], id: string): undefined {
  rows.splice(rows.indexOf(findRow(rows, id)), 1);
}

export function registerSalonEditorRoutes(server: FakeApiServer): SalonEditorTables {
  const salon = buildSalon();
  const offers: Offer[] = [];

  server.setHandler('GET /staff/salon', () => salon);
  server.setHandler('PATCH /staff/salon', ({ body: { photoIds, ...fields } }) =>
    Object.assign(salon, fields, { photos: photoIds?.map(buildMedia) ?? salon.photos }),
  );
  server.setHandler('POST /staff/closures', ({ body }) =>
    insertRow(salon.closures, { id: randomUUID(), ...body }),
  );
  server.setHandler('DELETE /staff/closures/{id}', ({ id }) => deleteRow(salon.closures, id));

  server.setHandler('POST /staff/services', ({ body }) =>
    insertRow(salon.services, buildService({ id: randomUUID(), ...body })),
  );
  server.setHandler('PUT /staff/services/{id}', ({ id, body }) =>
    Object.assign(findRow(salon.services, id), body),
  );
  server.setHandler('DELETE /staff/services/{id}', ({ id }) => deleteRow(salon.services, id));

  server.setHandler('POST /staff/portfolio', ({ body }) =>
    insertRow(salon.portfolio, { id: randomUUID(), photo: buildMedia(body.mediaId), caption: '' }),
  );
  server.setHandler('PATCH /staff/portfolio/{id}', ({ id, body }) =>
    Object.assign(findRow(salon.portfolio, id), body),
  );
  server.setHandler('DELETE /staff/portfolio/{id}', ({ id }) => deleteRow(salon.portfolio, id));

  server.setHandler('GET /staff/offers', () => ({ items: offers }));
  server.setHandler('POST /staff/offers', ({ body }) =>
    insertRow(offers, buildOffer({ id: randomUUID(), ...body })),
  );
  server.setHandler('GET /staff/offers/{id}', ({ id }) => findRow(offers, id));
  server.setHandler('PUT /staff/offers/{id}', ({ id, body }) => Object.assign(findRow(offers, id), body));
  server.setHandler('POST /staff/offers/{id}/end', ({ id }) =>
    Object.assign(findRow(offers, id), { status: 'ended' }),
  );
  return { salon, offers };
}
