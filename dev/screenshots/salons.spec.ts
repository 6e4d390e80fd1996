import { expect } from '@playwright/test';

import { captureScreen, createSeedSession } from './capture';
import { fillField, locateButton, locateText, openTab, pressButton } from '../../e2e/support/actions';
import { createFixture } from '../../e2e/support/devServer';
import { test } from '../../e2e/support/test';

const permissions = { location: 'granted' } as const;

test('discover', async ({ openApp }) => {
  const page = await openApp({
    user: await createSeedSession('customer'),
    launchLink: 'tenfold://discover',
    permissions,
  });
  await expect(locateButton(page, 'List')).toBeVisible();
  await captureScreen(page, 'discover');

  await pressButton(page, 'List');
  await captureScreen(page, 'discover-list');

  await page.context().setOffline(true);
  await captureScreen(page, 'discover-offline');
});

test('discover-permission', async ({ openApp }) => {
  const page = await openApp({
    user: await createSeedSession('customer'),
    launchLink: 'tenfold://discover',
    promptResults: { location: 'denied' },
  });
  await expect(locateText(page, 'Find salons near you')).toBeVisible();
  await captureScreen(page, 'discover-permission');

  await pressButton(page, 'Use my location');
  await captureScreen(page, 'discover-denied');

  await fillField(page, 'Salon, city or ZIP code', 'Atlantis');
  await expect(locateText(page, 'No salons found')).toBeVisible();
  await captureScreen(page, 'discover-empty');
});

test('salon-detail', async ({ openApp }) => {
  const page = await openApp({
    user: await createSeedSession('customer'),
    launchLink: 'tenfold://favourites',
    permissions,
  });
  await expect(locateButton(page, 'Remove Petal & Polish from favourites')).toBeVisible();
  await captureScreen(page, 'favourites');

  await pressButton(page, /^Petal & Polish/);
  for (const tabName of ['Services', 'Offers', 'Hours', 'Portfolio']) {
    await openTab(page, tabName);
    await captureScreen(page, `salon-detail-${tabName.toLowerCase()}`);
  }

  await page
    .getByRole('button')
    .filter({ has: page.locator('img') })
    .first()
    .click();
  await captureScreen(page, 'portfolio-viewer');
});

test('salon-detail-no-photos', async ({ openApp }) => {
  const salonName = 'The Extraordinarily Luxurious Nail Atelier of South Congress';
  const { customer, salon } = await createFixture({ salonName, hasNoPhotos: true });
  const page = await openApp({ user: customer, launchLink: `tenfold://salons/${salon.id}` });
  await openTab(page, 'Portfolio');
  await captureScreen(page, 'salon-detail-no-photos');

  await page.context().setOffline(true);
  await locateText(page, 'No photos yet').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'salon-detail-offline');
});
