import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildStaffVisit } from '@dev/fakes/api/checkoutRoutes';
import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildOfferClaim } from '@dev/fakes/api/rowBuilders';
import { fillField, pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

const approveLabel = 'Approve · +420 pts';
const booking = { id: 'booking-1', serviceName: 'Gel manicure', priceCents: 4200 };

let api;
beforeEach(() => {
  api = createFakeApi('staff');
});

function renderCheckout(visitOverrides = { booking }) {
  api.staff.visits.push(buildStaffVisit(visitOverrides));
  return renderApp(api, {
    launchLink: 'tenfold://staff/checkout/visit-1',
    permissions: { camera: 'granted' },
  });
}

/** Returns the body of the checkout request. */
async function approveVisit() {
  await pressControl(approveLabel);
  await screen.findByText('Visit approved');
  return api.server.listRequests('POST /staff/checkouts')[0].body;
}

test("prefills the booking's price, voucher and offer", async () => {
  await renderCheckout({ booking: { ...booking, voucherCode: 'K7QM4XRD', offerClaimId: 'claim-1' } });

  expect(await approveVisit()).toEqual({
    visitId: 'visit-1',
    billCents: 4200,
    voucherCode: 'K7QM4XRD',
    offerClaimId: 'claim-1',
  });
});

test("replaces the booking's price with the typed bill", async () => {
  await renderCheckout();

  for (const key of ['5', 'Decimal point', '5']) await pressControl(key);

  expect(await approveVisit()).toMatchObject({ billCents: 550 });
});

test('requires a bill for a visit without a booking', async () => {
  await renderCheckout({});

  expect(await screen.findByRole('button', { name: 'Enter the bill' })).toBeDisabled();
});

test('omits a removed voucher', async () => {
  await renderCheckout({ booking: { ...booking, voucherCode: 'K7QM4XRD' } });

  await pressControl('Remove Voucher K7QM-4XRD');

  expect(await approveVisit()).not.toHaveProperty('voucherCode');
});

test('applies a selected offer claim', async () => {
  api.staff.offerClaims.push(buildOfferClaim());
  await renderCheckout();

  await pressControl('Apply 20% off · Weekday nail art');

  expect(await approveVisit()).toMatchObject({ offerClaimId: 'claim-1' });
});

test('applies a scanned gift card', async () => {
  Object.assign(api.staff.codeLookup, { kind: 'gift_card', code: 'AAAABBBBCCCC9F2K' });
  await renderCheckout();

  await pressControl('Scan or enter a code');
  await fillField('QR code content', 'AAAABBBBCCCC9F2K');
  await screen.findByText('Gift card ending 9F2K');

  expect(await approveVisit()).toMatchObject({ giftCardCode: 'AAAABBBBCCCC9F2K' });
});

test('shows why a typed code cannot be used', async () => {
  api.server.setError('POST /staff/code-lookups', 'already_used');
  await renderCheckout();

  await pressControl('Scan or enter a code');
  await fillField('Voucher or gift card code', 'k7qm 4xrd');
  await pressControl('Apply');

  expect(await screen.findByText('Already used')).toBeVisible();
});

test('disables approval until the preview of the typed bill arrives', async () => {
  await renderCheckout();
  await screen.findByText(approveLabel);

  fireEvent.press(screen.getByLabelText('9'));

  expect(screen.getByRole('button', { name: approveLabel })).toBeDisabled();
});

test('asks before sending a bill that requires confirmation', async () => {
  api.staff.preview.requiresConfirmation = true;
  await renderCheckout({ booking: { ...booking, priceCents: 42_000 } });

  await pressControl(approveLabel);

  await screen.findByText('Is $420.00 right?');
  expect(api.server.listRequests('POST /staff/checkouts')).toEqual([]);
});

test('repeats the idempotency key when a failed approval is retried', async () => {
  api.server.setError('POST /staff/checkouts', 'internal_error');
  await renderCheckout();
  await pressControl(approveLabel);
  await screen.findByText('Something went wrong on our side. Try again.');
  api.server.setError('POST /staff/checkouts', null);

  await approveVisit();

  const [firstKey, secondKey] = api.server
    .listRequests('POST /staff/checkouts')
    .map(({ headers }) => headers['idempotency-key']);
  expect(secondKey).toMatch(firstKey);
});

test('rejects the visit after a confirmation', async () => {
  await renderCheckout();

  await pressControl('Reject');
  await pressControl('Reject visit');

  await waitFor(() => expect(api.staff.visits[0].status).toBe('rejected'));
});

test('replaces the form when a colleague approves the visit', async () => {
  const { network } = await renderCheckout();
  await screen.findByText(approveLabel);
  api.staff.visits[0].status = 'approved';

  network.sockets.at(-1).emitEvent({ type: 'visit_approved', resourceId: 'visit-1' });

  expect(await screen.findByText('Already approved')).toBeVisible();
});

test('asks before discarding a typed bill', async () => {
  await renderCheckout();
  await pressControl('7');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('asks before a link discards a typed bill behind another screen', async () => {
  const { links } = await renderCheckout();
  await pressControl('7');
  links.incomingLinks.emit('tenfold://inbox');
  await screen.findByText("You're all caught up");

  links.incomingLinks.emit('tenfold://staff/queue');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('unmounts the camera while a link shows another screen', async () => {
  const { links } = await renderCheckout();
  await pressControl('Scan or enter a code');
  await screen.findByLabelText('QR code content');

  links.incomingLinks.emit('tenfold://inbox');

  await screen.findByText("You're all caught up");
  expect(screen.queryByLabelText('QR code content', { includeHiddenElements: true })).toBeNull();
});

test('requires a bill above 0 without a visit', async () => {
  await renderApp(api, { launchLink: 'tenfold://staff/checkout' });

  await pressControl('0');

  expect(screen.getByRole('button', { name: 'Enter the bill' })).toBeDisabled();
});
