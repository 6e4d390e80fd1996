import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildOffer } from '@dev/fakes/api/rowBuilders';
import { fillField, pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

async function renderOffers(offers = []) {
  const api = createFakeApi('staff');
  api.staff.salon.timezone = 'America/Phoenix';
  api.staff.offers.push(...offers);
  await renderApp(api, { launchLink: 'tenfold://staff/offers' });
  return api;
}

async function openNewOffer() {
  const api = await renderOffers();
  await pressControl('New offer');
  await fillField('Title', 'Chrome week');
  return api;
}

/** Returns the body of the create request. */
async function publishOffer(api) {
  await pressControl('Publish offer');
  await screen.findByText('Offer saved');
  return api.server.listRequests('POST /staff/offers')[0].body;
}

test('shows the claim count of an offer', async () => {
  await renderOffers([buildOffer({ claimCount: 3, maxClaims: 10 })]);

  expect(await screen.findByText('3 of 10 unlocked')).toBeVisible();
});

test("previews the typed discount on the customer's card", async () => {
  await openNewOffer();

  await fillField('Percent off', '35%');

  expect(await screen.findByText('35% off')).toBeVisible();
});

test('sends a dollar discount without a percentage', async () => {
  const api = await openNewOffer();

  await pressControl('Dollars off', 'radio');
  await fillField('Dollars off', '7,50');

  const { discountCents, discountPct } = await publishOffer(api);
  expect({ discountCents, discountPct }).toEqual({ discountCents: 750 });
});

test('gives a new flash offer a duration of 3 hours', async () => {
  const api = await openNewOffer();

  await pressControl('Flash sale', 'radio');

  const { startsAt, endsAt } = await publishOffer(api);
  expect(Date.parse(endsAt) - Date.parse(startsAt)).toBe(3 * 3_600_000);
});

test('repeats an ended offer as a new one', async () => {
  const api = await renderOffers([buildOffer({ status: 'ended' })]);

  await pressControl('Run again, Weekday nail art');

  expect(await publishOffer(api)).toMatchObject({ title: 'Weekday nail art', discountPct: 20 });
});

test('ends an offer after a confirmation', async () => {
  await renderOffers([buildOffer()]);

  await pressControl('End, Weekday nail art');
  await pressControl('End offer');

  expect(await screen.findByText('Ended')).toBeVisible();
});
