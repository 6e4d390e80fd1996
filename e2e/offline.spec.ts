import { expect, type Page } from '@playwright/test';

import { locateButton, locateText, openTab, pressButton } from './support/actions';
import { apiUrl } from './support/addresses';
import { locateBalance } from './support/customerActions';
import { callApi, createFixture } from './support/devServer';
import { test } from './support/test';

/** Waits until the stored cache contains each of `cachedTexts`, then restarts the app with the server unreachable. */
async function restartOffline(page: Page, ...cachedTexts: string[]) {
  for (const text of cachedTexts) {
    await expect.poll(() => page.evaluate(() => localStorage.getItem('query-cache') ?? '')).toContain(text);
  }
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await expect(locateText(page, /^You're offline/)).toBeVisible();
}

test('a cold start offline shows the cached balance and disables check-in and redemption', async ({
  openApp,
}) => {
  const { customer } = await createFixture({ pointsBalance: 1200 });
  const page = await openApp({ user: customer });

  await restartOffline(page, 'missingPoints');

  await expect(locateBalance(page, '1,200')).toBeVisible();
  await expect(locateButton(page, 'Check in')).toBeDisabled();
  await openTab(page, 'Rewards');
  await expect(locateButton(page, 'Redeem $10 off')).toBeDisabled();
});

test('a booking that was never opened is readable offline but cannot be cancelled', async ({ openApp }) => {
  const { customer, bookingId } = await createFixture({
    booking: { status: 'confirmed', startsInMin: 24 * 60 },
  });
  const page = await openApp({ user: customer });
  await restartOffline(page, bookingId);

  await pressButton(page, /Gel manicure/);

  await expect(locateText(page, 'See you tomorrow')).toBeVisible();
  await expect(locateButton(page, 'Cancel booking')).toBeDisabled();
});

test('a cached voucher shows its QR code offline', async ({ openApp }) => {
  const { customer, voucherCode } = await createFixture({ voucherPointsCost: 500 });
  const page = await openApp({ user: customer, launchLink: 'tenfold://rewards' });
  await restartOffline(page, voucherCode, 'missingPoints');

  await pressButton(page, /Reward voucher/);

  await expect(page.getByRole('img', { name: 'QR code for checkout' })).toBeVisible();
});

test('Discover lists the cached salons offline', async ({ openApp }) => {
  const { salon, neighbourSalon, customer } = await createFixture();
  const page = await openApp({ user: customer, position: salon, permissions: { location: 'granted' } });
  await restartOffline(page, neighbourSalon.id);

  await openTab(page, 'Discover');

  await expect(locateButton(page, /^Rosewater Nails 0\.1 mi/)).toBeVisible();
});

test('the app recovers and refreshes when the server is reachable again', async ({ openApp }) => {
  const { customer } = await createFixture({ pointsBalance: 1200 });
  const page = await openApp({ user: customer });
  await restartOffline(page, 'missingPoints');
  await callApi('POST /vouchers', { user: customer, body: { pointsCost: 500 } });

  await page.unrouteAll();

  await expect(locateBalance(page, '700')).toBeVisible();
  await expect(locateText(page, /^You're offline/)).toBeHidden();
});
