import { expect } from '@playwright/test';

import { captureScreen, createSeedSession } from './capture';
import { locateButton, locateText } from '../../e2e/support/actions';
import { createFixture } from '../../e2e/support/devServer';
import { test } from '../../e2e/support/test';

test('home', async ({ openApp }) => {
  const page = await openApp({
    user: await createSeedSession('customer'),
    permissions: { location: 'granted' },
  });
  await expect(locateButton(page, 'Austin, TX')).toBeVisible();
  await captureScreen(page, 'home');

  await page.context().setOffline(true);
  await captureScreen(page, 'home-offline');

  await page.context().setOffline(false);
  await expect(locateButton(page, 'Check in')).toBeEnabled();
  await locateText(page, 'Book again').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'home-scrolled');
});

test('home-empty', async ({ openApp }) => {
  const { customer, salon } = await createFixture();
  const page = await openApp({ user: customer, position: salon, permissions: { location: 'granted' } });
  await expect(locateText(page, 'Salons in your area')).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('home-long-text', async ({ openApp }) => {
  const { customer } = await createFixture({
    customerName: 'Maximiliana-Guadalupe Wolfeschlegelsteinhausen de la Fuente',
    salonName: 'The Extraordinarily Luxurious Nail Atelier of South Congress',
    pointsBalance: 128_450,
    isCheckedIn: true,
    booking: { status: 'requested', startsInMin: 10 * 24 * 60 },
  });
  const page = await openApp({ user: customer });
  await expect(locateText(page, 'Requested')).toBeVisible();
  await captureScreen(page, 'home-long-text');
});
