import { expect } from '@playwright/test';

import { fillField, locateButton, locateText, openTab, pressButton } from './support/actions';
import { createFixture } from './support/devServer';
import { test } from './support/test';

const SEARCH_LABEL = 'Salon, city or ZIP code';
const SALON_CARD_NAME = /Open until/;

test('acceptance check 11: without location, Discover shows no pins until a search', async ({ openApp }) => {
  const { salon, customer } = await createFixture();
  const page = await openApp({ user: customer, permissions: { location: 'denied' } });

  await openTab(page, 'Discover');

  await expect(locateText(page, 'Search for a salon')).toBeVisible();
  await expect(locateButton(page, /^Map pin/)).toHaveCount(0);
  await fillField(page, SEARCH_LABEL, salon.city);
  await expect(locateButton(page, /^Map pin/)).toHaveCount(2);
});

test('allowing location lists the nearest salons first, with their distances', async ({ openApp }) => {
  const { salon, customer } = await createFixture();
  const position = { lat: salon.lat - 0.0145, lng: salon.lng };
  const page = await openApp({ user: customer, position, launchLink: 'tenfold://discover' });

  await pressButton(page, 'Use my location');

  await expect(locateButton(page, SALON_CARD_NAME).nth(0)).toContainText(/Rosewater Nails.*1\.0 mi/);
  await expect(locateButton(page, SALON_CARD_NAME).nth(1)).toContainText(/Amber Nail Studio.*3\.0 mi/);
});

test('pressing a pin scrolls the list to its salon', async ({ openApp }) => {
  const { salon, customer } = await createFixture();
  const page = await openApp({ user: customer, launchLink: 'tenfold://discover' });
  await fillField(page, SEARCH_LABEL, salon.city);

  await pressButton(page, 'Map pin: Rosewater Nails');

  await expect(locateButton(page, /^Rosewater Nails/)).toBeInViewport({ ratio: 0.9 });
});

test('the "Has offers" filter lists only salons with an active offer', async ({ openApp }) => {
  const { salon, customer } = await createFixture({ offer: { kind: 'standard' } });
  const page = await openApp({ user: customer, launchLink: 'tenfold://discover' });
  await fillField(page, SEARCH_LABEL, salon.city);

  await page.getByRole('checkbox', { name: 'Has offers' }).click();

  await expect(locateButton(page, SALON_CARD_NAME)).toHaveText([/Rosewater Nails.*20% off/]);
});

test('Home shows the city of the last search', async ({ openApp }) => {
  const { salon, customer } = await createFixture();
  const page = await openApp({ user: customer, launchLink: 'tenfold://discover' });

  await fillField(page, SEARCH_LABEL, ` ${salon.city.toLowerCase()} `);
  await expect(locateText(page, '2 salons')).toBeVisible();
  await openTab(page, 'Home');

  await expect(locateButton(page, `${salon.city}, MT`)).toBeVisible();
});

test('a salon saved with the heart appears in Favourites', async ({ openApp }) => {
  const { salon, customer } = await createFixture();
  const page = await openApp({ user: customer, launchLink: `tenfold://salons/${salon.id}` });

  await pressButton(page, 'Save Rosewater Nails to favourites');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Back');
  await pressButton(page, 'Favourites');

  await expect(locateButton(page, SALON_CARD_NAME)).toHaveText([/Rosewater Nails/]);
});

test('the portfolio viewer opens on the pressed photo', async ({ openApp }) => {
  const { customer } = await createFixture();
  const page = await openApp({ user: customer, launchLink: 'tenfold://discover' });
  await fillField(page, SEARCH_LABEL, 'petal');
  await pressButton(page, /^Petal & Polish/);
  const thumbnail = page
    .getByRole('button')
    .filter({ has: page.locator('img') })
    .nth(2);
  const caption = await thumbnail.getAttribute('aria-label');

  await thumbnail.click();

  await expect(page.getByRole('img', { name: caption })).toBeInViewport({ ratio: 0.9 });
});
