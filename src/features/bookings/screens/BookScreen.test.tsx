import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildVoucher } from '@dev/fakes/api/loyaltyRoutes';
import { buildOfferClaim, buildSalonSummary, buildSlot } from '@dev/fakes/api/rowBuilders';
import { fillField, pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

async function openTimeStep(api) {
  await renderApp(api, { launchLink: 'tenfold://salons/salon-1/book' });
  await pressControl(/^Gel manicure/);
}

async function continueWithSlot(time) {
  await pressControl(time, 'radio');
  await pressControl('Continue');
}

async function openReviewStep(api) {
  await openTimeStep(api);
  await continueWithSlot('10:00 AM');
}

test('selects the first date that has a free slot', async () => {
  const api = createFakeApi();
  api.customer.availability.unshift({ date: '2027-01-15', isOpen: true, slotCount: 0 });

  await openTimeStep(api);

  expect(await screen.findByLabelText('Saturday, January 16, 2 left')).toBeChecked();
});

test('shows "Fully booked" when no date has a free slot', async () => {
  const api = createFakeApi();
  api.customer.availability[0].slotCount = 0;

  await openTimeStep(api);

  expect(await screen.findByText('Fully booked')).toBeVisible();
});

test("omits reserved vouchers and other salons' offers", async () => {
  const api = createFakeApi();
  api.customer.vouchers.push(buildVoucher({ isReserved: true }));
  api.customer.offerClaims.push(
    buildOfferClaim({ title: 'Usable offer' }),
    buildOfferClaim({ id: 'claim-2', salon: buildSalonSummary({ id: 'salon-2' }) }),
  );

  await openReviewStep(api);

  expect(await screen.findByRole('checkbox')).toHaveTextContent(/Usable offer/);
});

test('keeps the voucher and the note after "Slot taken"', async () => {
  const api = createFakeApi();
  api.customer.vouchers.push(buildVoucher());
  api.server.setError('POST /bookings', 'slot_taken');
  await openReviewStep(api);
  await pressControl(/Reward voucher/, 'checkbox');
  await fillField(/^Note for the salon/, 'Gel removal');
  await pressControl('Request booking');
  await screen.findByText('Slot taken');
  api.server.setError('POST /bookings', null);

  await continueWithSlot('2:30 PM');
  await pressControl('Request booking');

  await screen.findByText('Request sent');
  expect(api.server.listRequests('POST /bookings')[1].body).toEqual({
    serviceId: 'service-1',
    startAt: buildSlot('14:30').startAt,
    voucherId: 'voucher-1',
    note: 'Gel removal',
  });
});

test('shows why the price cannot be calculated', async () => {
  const api = createFakeApi();
  api.server.setError('POST /bookings/preview', 'expires_before_booking');

  await openReviewStep(api);

  expect(await screen.findByText('Your voucher or offer expires before that appointment.')).toBeVisible();
});

test('Back returns to the time step with the slot selected', async () => {
  await openReviewStep(createFakeApi());

  await pressControl('Back');

  expect(await screen.findByLabelText('10:00 AM')).toBeChecked();
});

test('asks before leaving with a typed note', async () => {
  await openReviewStep(createFakeApi());
  await fillField(/^Note for the salon/, 'Gel removal');
  await pressControl(/^Gel manicure/);

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
