import { expect } from '@playwright/test';

import { captureScreen, createSeedSession } from './capture';
import { locateButton, locateText, openTab, pressButton } from '../../e2e/support/actions';
import { createFixture } from '../../e2e/support/devServer';
import { applyCode, enterBill } from '../../e2e/support/staffActions';
import { test } from '../../e2e/support/test';

const launchLink = 'tenfold://staff/queue';

test('staff-tabs', async ({ openApp }) => {
  const page = await openApp({ user: await createSeedSession('staff'), launchLink });
  await expect(locateText(page, /waiting$/)).toBeVisible();
  await captureScreen(page, 'queue');

  await openTab(page, 'Checkout');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'checkouts');

  await openTab(page, 'QR code');
  await expect(locateText(page, /^New code in/)).toBeVisible();
  await captureScreen(page, 'checkin-code');
});

test('staff-tabs-empty', async ({ openApp }) => {
  const page = await openApp({
    user: (await createFixture()).staff,
    launchLink,
    permissions: { camera: 'denied' },
  });
  await expect(locateText(page, 'Nobody is waiting')).toBeVisible();
  await captureScreen(page, 'queue-empty');

  await openTab(page, 'Checkout');
  await expect(locateText(page, 'No checkouts yet')).toBeVisible();
  await captureScreen(page, 'checkouts-empty');

  await pressButton(page, 'New checkout');
  await captureScreen(page, 'checkout-standalone');

  await applyCode(page, 'K7QM-4XRD');
  await expect(locateText(page, "We don't recognise that code.")).toBeVisible();
  await captureScreen(page, 'checkout-code-failed');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await enterBill(page, '425');
  await pressButton(page, 'Complete checkout');
  await captureScreen(page, 'checkout-large-bill');
});

test('checkout', async ({ openApp }) => {
  const { staff, voucherCode, giftCardCode } = await createFixture({
    booking: { status: 'confirmed', startsInMin: 0 },
    isCheckedIn: true,
    offer: { kind: 'standard', isClaimed: true },
    voucherPointsCost: 1000,
    giftCardCents: 2500,
  });
  const page = await openApp({ user: staff, launchLink, permissions: { camera: 'granted' } });
  await pressButton(page, /Maya Reyes/);
  await applyCode(page, voucherCode);
  await expect(locateButton(page, 'Approve · +320 pts')).toBeEnabled();
  await captureScreen(page, 'checkout');

  await pressButton(page, 'Scan or enter a code');
  await captureScreen(page, 'checkout-code');
  await page.getByLabel('QR code content').fill(giftCardCode);
  await expect(locateText(page, '$7.00')).toBeVisible();

  await pressButton(page, 'Approve · +320 pts');
  await expect(locateText(page, 'Visit approved')).toBeVisible();
  await captureScreen(page, 'checkout-receipt');

  await pressButton(page, 'Done');
  await openTab(page, 'Checkout');
  await pressButton(page, /^Void/);
  await captureScreen(page, 'checkout-void');

  await pressButton(page, 'Void checkout');
  await expect(locateText(page, 'Voided')).toBeVisible();
  await captureScreen(page, 'checkouts-voided');
});
