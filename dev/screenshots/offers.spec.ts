import { expect } from '@playwright/test';

import { captureScreen, createSeedSession } from './capture';
import { locateButton, locateText, pressButton } from '../../e2e/support/actions';
import { createFixture } from '../../e2e/support/devServer';
import { test } from '../../e2e/support/test';

test('offers', async ({ openApp }) => {
  const page = await openApp({
    user: await createSeedSession('customer'),
    permissions: { location: 'granted' },
  });
  await pressButton(page, 'Offers');
  const firstOffer = locateButton(page, / off /).first();
  await expect(firstOffer).toBeVisible();
  await captureScreen(page, 'offers');

  await firstOffer.click();
  await captureScreen(page, 'offer-detail');
});

test('offer-unlocked', async ({ openApp }) => {
  const { customer, offerId } = await createFixture({ offer: { kind: 'standard', isClaimed: true } });
  const page = await openApp({ user: customer, launchLink: `tenfold://offers/${offerId}` });
  await expect(locateButton(page, 'Book with this offer')).toBeVisible();
  await captureScreen(page, 'offer-unlocked');
});

test('offer-sold-out', async ({ openApp }) => {
  const { customer, offerId } = await createFixture({ offer: { kind: 'flash', isSoldOut: true } });
  const page = await openApp({ user: customer, launchLink: `tenfold://offers/${offerId}` });
  await expect(locateText(page, 'Flash offer')).toBeVisible();
  await captureScreen(page, 'offer-sold-out');
});
