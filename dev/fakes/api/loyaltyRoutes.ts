import type { PointsEntry, Rewards, Visit, Voucher } from '@/services/api/schema';

import { type FakeApiServer, findRow } from './FakeApiServer';
import { buildLocalTime, buildSalonSummary } from './rowBuilders';

export interface LoyaltyTables {
  readonly rewards: Rewards;
  readonly pointsEntries: PointsEntry[];
  readonly vouchers: Voucher[];
  readonly visits: Visit[];
}

/** A balance of 1,240 points, which covers the first two tiers. */
export function buildRewards(): Rewards {
  const nextTier = { pointsCost: 2000, valueCents: 2000, missingPoints: 760 };
  return {
    pointsBalance: 1240,
    tiers: [
      { pointsCost: 500, valueCents: 500, missingPoints: 0 },
      { pointsCost: 1000, valueCents: 1000, missingPoints: 0 },
      nextTier,
    ],
    nextTier,
  };
}

export function buildVoucher(overrides: Partial<Voucher> = {}): Voucher {
  return {
    id: 'voucher-1',
    code: 'K7QM4XRD',
    valueCents: 1000,
    pointsCost: 1000,
    status: 'active',
    expiresAt: new Date('2027-04-08T12:00').toISOString(),
    isReserved: false,
    ...overrides,
  };
}

export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  return {
    id: 'visit-1',
    status: 'pending',
    salon: buildSalonSummary(),
    pointsAwarded: 0,
    localCreatedAt: buildLocalTime('10:26'),
    ...overrides,
  };
}

export function registerLoyaltyRoutes(server: FakeApiServer): LoyaltyTables {
  const tables: LoyaltyTables = { rewards: buildRewards(), pointsEntries: [], vouchers: [], visits: [] };
  const { rewards, pointsEntries, vouchers, visits } = tables;

  server.setHandler('GET /rewards', () => rewards);
  server.setHandler('GET /points', () => ({ items: pointsEntries }));
  server.setHandler('GET /vouchers', () => ({ items: vouchers.filter(({ status }) => status === 'active') }));
  server.setHandler('GET /vouchers/{id}', ({ id }) => findRow(vouchers, id));
  server.setHandler('POST /vouchers', ({ body }) => {
    const voucher = buildVoucher({ id: 'created-voucher', ...body });
    vouchers.push(voucher);
    return voucher;
  });
  server.setHandler('GET /visits', () => ({ items: visits.filter(({ status }) => status === 'pending') }));
  server.setHandler('GET /visits/{id}', ({ id }) => findRow(visits, id));
  server.setHandler('POST /visits', () => {
    const visit = buildVisit({ id: 'created-visit' });
    visits.push(visit);
    return visit;
  });
  return tables;
}
