import type { GiftCard, GiftCardTxn, Payment } from '@/services/api/schema';

import { type FakeApiServer, findRow } from './FakeApiServer';
import { buildSalonSummary, TODAY } from './rowBuilders';

export interface GiftCardTables {
  readonly giftCards: GiftCard[];
  readonly giftCardTxns: GiftCardTxn[];
  readonly payments: Payment[];
}

export function buildGiftCard(overrides: Partial<GiftCard> = {}): GiftCard {
  return {
    id: 'gift-card-1',
    salon: buildSalonSummary(),
    code: '4XRDK7QM2B8N9F2K',
    initialCents: 10_000,
    balanceCents: 3600,
    status: 'active',
    isGift: false,
    senderName: '',
    message: '',
    createdAt: new Date(`${TODAY}T09:00`).toISOString(),
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    status: 'pending',
    amountCents: 5000,
    salon: buildSalonSummary(),
    giftCardId: 'gift-card-1',
    checkoutUrl: 'https://processor.example/pay/1',
    ...overrides,
  };
}

export function registerGiftCardRoutes(server: FakeApiServer): GiftCardTables {
  const tables: GiftCardTables = { giftCards: [], giftCardTxns: [], payments: [] };
  const { giftCards, giftCardTxns, payments } = tables;

  server.setHandler('GET /gift-cards', () => ({ items: giftCards }));
  server.setHandler('GET /gift-cards/{id}', ({ id }) => findRow(giftCards, id));
  server.setHandler('GET /gift-cards/{id}/transactions', () => ({ items: giftCardTxns }));
  server.setHandler('POST /gift-cards/{id}/transfer', ({ id }): undefined => {
    giftCards.splice(giftCards.indexOf(findRow(giftCards, id)), 1);
  });
  server.setHandler('POST /gift-cards', ({ body }) => {
    const payment = buildPayment({ amountCents: body.amountCents });
    payments.push(payment);
    return payment;
  });
  server.setHandler('GET /payments/{id}', ({ id }) => findRow(payments, id));
  return tables;
}
