import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildGiftCard } from '@dev/fakes/api/giftCardRoutes';
import { buildVoucher } from '@dev/fakes/api/loyaltyRoutes';
import { pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const launchLink = 'tenfold://rewards';

test('disables a tier that the balance does not cover', async () => {
  await renderApp(createFakeApi(), { launchLink });

  expect(await screen.findByLabelText('Redeem $20 off, 760 to go')).toBeDisabled();
});

test('shows the remaining balance before a redemption', async () => {
  await renderApp(createFakeApi(), { launchLink });

  await pressControl('Redeem $10 off');

  expect(screen.getByText('240')).toBeVisible();
});

test('retries a failed redemption with the same idempotency key', async () => {
  const api = createFakeApi();
  api.server.setError('POST /vouchers', 'internal_error');
  await renderApp(api, { launchLink });
  await pressControl('Redeem $10 off');
  await pressControl('Redeem 1,000 points');
  await screen.findByText(/Something went wrong/);
  api.server.setError('POST /vouchers', null);

  await pressControl('Redeem 1,000 points');

  await screen.findByText('Your Reward voucher is ready');
  const keys = api.server.listRequests('POST /vouchers').map(({ headers }) => headers['idempotency-key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('copies a voucher code from the wallet', async () => {
  const api = createFakeApi();
  api.customer.vouchers.push(buildVoucher());
  await renderApp(api, { launchLink });

  await pressControl('Copy code');

  expect(setStringAsync).toHaveBeenCalledWith('K7QM-4XRD');
});

test('omits depleted gift cards from the wallet', async () => {
  const api = createFakeApi();
  api.customer.giftCards.push(buildGiftCard(), buildGiftCard({ id: 'gift-card-2', status: 'depleted' }));

  await renderApp(api, { launchLink });

  expect(await screen.findAllByText('Gift card')).toHaveLength(1);
});

test('Points History groups the entries by month', async () => {
  const api = createFakeApi();
  for (const date of ['2027-01-20', '2027-01-10', '2026-12-15']) {
    api.customer.pointsEntries.push({
      id: date,
      delta: 420,
      reason: 'visit',
      createdAt: `${date}T12:00:00Z`,
    });
  }
  await renderApp(api, { launchLink });

  await pressControl('History');

  const headings = await screen.findAllByText(/^\w+ 20\d\d$/);
  expect(headings.map(({ props }) => props.children)).toEqual(['January 2027', 'December 2026']);
});
