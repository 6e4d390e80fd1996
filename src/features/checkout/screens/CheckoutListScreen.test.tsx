import { screen } from '@testing-library/react-native';

import { buildCheckout } from '@dev/fakes/api/checkoutRoutes';
import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

async function renderCheckoutList(checkoutOverrides) {
  const api = createFakeApi('staff');
  api.staff.checkouts.push(buildCheckout(checkoutOverrides));
  await renderApp(api, { launchLink: 'tenfold://staff/checkouts' });
  return api;
}

test('voids a checkout after a confirmation', async () => {
  await renderCheckoutList();

  await pressControl('Void, $42.00 · Maya Reyes');
  await pressControl('Void checkout');

  expect(await screen.findByText('Voided')).toBeVisible();
});

test('shows why a void failed', async () => {
  const api = await renderCheckoutList();
  api.server.setError('POST /staff/checkouts/{id}/void', 'void_deadline_passed');

  await pressControl('Void, $42.00 · Maya Reyes');
  await pressControl('Void checkout');

  expect(await screen.findByText('A checkout can only be voided for 7 days.')).toBeVisible();
});

test('omits Void when canVoid is false', async () => {
  await renderCheckoutList({ canVoid: false });
  await screen.findByText('Maya Reyes');

  expect(screen.queryByText('Void')).toBeNull();
});

test.each([
  ['a deleted account', { customerName: '' }, 'Deleted account'],
  ['no visit', { customerName: '', visitId: undefined }, 'No check-in'],
])('labels a checkout with %s', async (_name, overrides, expectedTitle) => {
  await renderCheckoutList(overrides);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});
