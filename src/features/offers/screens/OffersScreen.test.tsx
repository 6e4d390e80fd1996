import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildOffer } from '@dev/fakes/api/rowBuilders';
import { pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

/** Opens Offers with a flash offer that has 30 minutes left, on a server whose clock differs from the phone's. */
async function openOffers(api = createFakeApi()) {
  api.customer.offers.push(
    buildOffer({
      kind: 'flash',
      serverTime: '2020-01-01T10:00:00Z',
      endsAt: '2020-01-01T10:30:00Z',
      remainingClaimCount: 3,
    }),
  );
  await renderApp(api, { launchLink: 'tenfold://offers' });
  await screen.findByRole('heading', { name: 'Offers' });
  await screen.findByText('Weekday nail art');
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test("counts down by the server's clock", async () => {
  await openOffers();

  expect(await screen.findByText(/^29:\d\d left · 3 remain$/)).toBeVisible();
});

test('removes a flash offer at its end', async () => {
  await openOffers();

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30 * 60_000);

  expect(await screen.findByText('No offers right now')).toBeVisible();
});

test('shows the unlocked state after a claim', async () => {
  await openOffers();
  await pressControl(/Weekday nail art/);

  await pressControl('Unlock');

  expect(await screen.findByLabelText('Book with this offer')).toBeVisible();
});

test.each([
  ['sold_out', 'Sold out'],
  ['already_claimed', "You've already unlocked this offer."],
])('shows the message for %s', async (errorCode, expectedMessage) => {
  const api = createFakeApi();
  api.server.setError('POST /offers/{id}/claims', errorCode);
  await openOffers(api);
  await pressControl(/Weekday nail art/);

  await pressControl('Unlock');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
