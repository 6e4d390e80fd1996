import { expect } from '@playwright/test';

import { captureScreen, createSeedSession } from './capture';
import { fillField, locateButton, locateText, pressButton } from '../../e2e/support/actions';
import { pressPaymentButtons } from '../../e2e/support/customerActions';
import { createFixture } from '../../e2e/support/devServer';
import { test } from '../../e2e/support/test';

const launchLink = 'tenfold://gift-cards';

test('gift-cards', async ({ openApp }) => {
  const page = await openApp({
    user: await createSeedSession('customer'),
    launchLink,
    permissions: { location: 'granted' },
  });
  await expect(locateText(page, '$36.00')).toBeVisible();
  await captureScreen(page, 'gift-cards');

  await pressButton(page, /^Juniper Nail Bar/);
  await captureScreen(page, 'gift-card-detail');

  await pressButton(page, 'Back');
  await pressButton(page, 'Buy a gift card');
  await expect(locateText(page, 'All salons')).toBeVisible();
  await captureScreen(page, 'gift-card-salon');
});

test('gift-card-buy', async ({ openApp }) => {
  const { customer, salon } = await createFixture();
  const page = await openApp({ user: customer, launchLink: `tenfold://salons/${salon.id}` });
  await pressButton(page, /^Buy a gift card/);
  await captureScreen(page, 'gift-card-buy');

  await pressButton(page, 'Continue to payment');
  await page.clock.setFixedTime(Date.now());
  await pressPaymentButtons(page, 'Cancel');
  await expect(locateText(page, 'Confirming your payment')).toBeVisible();
  await captureScreen(page, 'payment-confirming');

  await page.clock.setFixedTime(Date.now() + 60_000);
  await expect(locateText(page, 'Payment cancelled')).toBeVisible();
  await captureScreen(page, 'payment-cancelled');

  await pressButton(page, 'Try again');
  await pressPaymentButtons(page, 'Declining card', 'Pay $50');
  await expect(locateText(page, 'Payment failed')).toBeVisible();
  await captureScreen(page, 'payment-failed');

  await pressButton(page, 'Try again');
  await pressPaymentButtons(page, 'Approving card', 'Pay $50');
  await expect(locateButton(page, 'Copy code')).toBeVisible();
  await captureScreen(page, 'payment-success');
});

test('gift-card-send', async ({ openApp }) => {
  const salonName = 'The Extraordinarily Luxurious Nail Atelier of South Congress';
  const { customer } = await createFixture({ giftCardCents: 7500, salonName, hasNoPhotos: true });
  const page = await openApp({ user: customer, launchLink });
  await pressButton(page, 'Send');
  await fillField(page, "Recipient's e-mail", 'sofia@example.com');
  await captureScreen(page, 'gift-card-send');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'gift-card-send-confirm');

  await pressButton(page, 'Send gift card');
  await expect(locateText(page, 'Gift sent')).toBeVisible();
  await captureScreen(page, 'gift-card-sent');
});
