import { randomUUID } from 'node:crypto';

import type { User } from '@/services/api/schema';

import type { FakeApiServer } from './FakeApiServer';

export interface AccountTables {
  user: User;
}

export function registerAccountRoutes(server: FakeApiServer, role: User['role']): AccountTables {
  const tables: AccountTables = {
    user: {
      id: randomUUID(), // A unique ID stops one test from restoring the persisted cache of another.
      email: 'maya@example.com',
      displayName: role === 'staff' ? 'Linh Tran' : 'Maya Reyes',
      phone: '',
      role,
      salonId: role === 'staff' ? 'salon-1' : undefined,
      pointsBalance: 0,
      language: 'en',
      pushPreferences: { bookings: true, rewards: true, offers: false },
    },
  };

  server.setHandler('GET /healthz', () => ({ status: 'ok' }));
  server.setHandler('POST /auth/code', () => undefined);
  server.setHandler('POST /auth/verify', () => ({ token: 'session-token', user: tables.user }));
  server.setHandler('DELETE /auth/session', () => undefined);
  server.setHandler('GET /me', () => tables.user);
  server.setHandler('PATCH /me', ({ body }) => Object.assign(tables.user, body));
  server.setHandler('DELETE /me', () => undefined);
  server.setHandler('GET /me/deletion-preview', () => ({
    pointsBalance: 1240,
    voucherCount: 1,
    voucherValueCents: 1000,
    giftCardCount: 2,
    giftCardBalanceCents: 8600,
    futureBookingCount: 1,
  }));
  return tables;
}
