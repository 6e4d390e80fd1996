import { expect } from '@playwright/test';

import { locateButton, locateText, openTab, pressButton } from './support/actions';
import { continueWithSlot } from './support/customerActions';
import { createFixture } from './support/devServer';
import { test } from './support/test';

test('acceptance check 8: unlocking a flash offer with no claims left shows "Sold out"', async ({
  openApp,
}) => {
  const { customer, offerId } = await createFixture({ offer: { kind: 'flash', isSoldOut: true } });
  const page = await openApp({ user: customer, launchLink: `tenfold://offers/${offerId}` });

  await pressButton(page, 'Unlock');

  await expect(page.getByRole('alert')).toContainText('Sold out');
});

test('a nearby offer unlocked from Home appears in the wallet', async ({ openApp }) => {
  const { salon, customer } = await createFixture({ offer: { kind: 'flash' } });
  const page = await openApp({ user: customer, position: salon, permissions: { location: 'granted' } });

  await pressButton(page, /Weekday nail art Rosewater Nails · 0\.1 mi/);
  await pressButton(page, 'Unlock');
  await expect(locateText(page, 'Unlocked')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Rewards');

  await expect(locateButton(page, /^20% Weekday nail art/)).toBeVisible();
});

test('booking with an unlocked offer applies its discount', async ({ openApp }) => {
  const { customer, offerId } = await createFixture({ offer: { kind: 'standard', isClaimed: true } });
  const page = await openApp({ user: customer, launchLink: `tenfold://offers/${offerId}` });

  await pressButton(page, 'Book with this offer');
  await pressButton(page, /^Gel manicure/);
  await continueWithSlot(page, '3:00 PM');
  await pressButton(page, 'Request booking');
  await pressButton(page, 'View booking');

  await expect(locateText(page, '$33.60')).toBeVisible();
});
