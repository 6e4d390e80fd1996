import type { Checkout, CheckoutPreview, CodeLookup, OfferClaim, StaffVisit } from '@/services/api/schema';

import { type FakeApiServer, findRow } from './FakeApiServer';
import { buildLocalTime, TODAY } from './rowBuilders';

const defaultTotals = {
  billCents: 4200,
  offerCents: 0,
  voucherCents: 0,
  giftCardCents: 0,
  dueCents: 4200,
  pointsAwarded: 420,
};

export interface CheckoutTables {
  readonly visits: StaffVisit[];
  readonly offerClaims: OfferClaim[];
  readonly checkouts: Checkout[];
  /** The response to every preview request. */
  readonly preview: CheckoutPreview;
  /** The response to every code lookup. */
  readonly codeLookup: CodeLookup;
}

export function buildStaffVisit(overrides: Partial<StaffVisit> = {}): StaffVisit {
  return {
    id: 'visit-1',
    status: 'pending',
    customerName: 'Maya Reyes',
    createdAt: new Date(`${TODAY}T10:26`).toISOString(),
    localCreatedAt: buildLocalTime('10:26'),
    ...overrides,
  };
}

export function buildCheckout(overrides: Partial<Checkout> = {}): Checkout {
  return {
    ...defaultTotals,
    id: 'checkout-1',
    visitId: 'visit-1',
    customerName: 'Maya Reyes',
    isVoided: false,
    canVoid: true,
    localCreatedAt: buildLocalTime('11:30'),
    ...overrides,
  };
}

export function registerCheckoutRoutes(server: FakeApiServer): CheckoutTables {
  const tables: CheckoutTables = {
    visits: [],
    offerClaims: [],
    checkouts: [],
    preview: { ...defaultTotals, requiresConfirmation: false },
    codeLookup: { kind: 'voucher', code: 'K7QM4XRD', valueCents: 1000 },
  };
  const { visits, checkouts } = tables;

  server.setHandler('GET /staff/checkin-code', () => ({
    code: '482913',
    link: 'tenfold://check-in/482913',
    expiresAt: new Date(Date.now() + 90_000).toISOString(),
    rotatesInMs: 60_000,
    rotationPeriodMs: 60_000,
  }));
  server.setHandler('GET /staff/visits', () => ({
    items: visits.filter((visit) => visit.status === 'pending'),
  }));
  server.setHandler('GET /staff/visits/{id}', ({ id }) => findRow(visits, id));
  server.setHandler('GET /staff/visits/{id}/offer-claims', () => ({ items: tables.offerClaims }));
  server.setHandler('POST /staff/visits/{id}/reject', ({ id }) =>
    Object.assign(findRow(visits, id), { status: 'rejected' }),
  );
  server.setHandler('POST /staff/code-lookups', () => tables.codeLookup);
  server.setHandler('GET /staff/checkouts', () => ({ items: checkouts }));
  server.setHandler('POST /staff/checkouts/preview', () => tables.preview);
  server.setHandler('POST /staff/checkouts', ({ body }) =>
    buildCheckout({ ...tables.preview, visitId: body.visitId }),
  );
  server.setHandler('POST /staff/checkouts/{id}/void', ({ id }) =>
    Object.assign(findRow(checkouts, id), { isVoided: true, canVoid: false }),
  );
  return tables;
}
