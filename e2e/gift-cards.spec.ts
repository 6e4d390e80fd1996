import { expect, type Page } from '@playwright/test';

import { fillField, locateButton, locateText, pressButton } from './support/actions';
import { pressPaymentButtons } from './support/customerActions';
import { callApi, createFixture } from './support/devServer';
import { test } from './support/test';

const launchLink = 'tenfold://gift-cards';

async function openPaymentPage(page: Page, city: string) {
  await pressButton(page, 'Buy a gift card');
  await fillField(page, 'Salon, city or ZIP code', city);
  await pressButton(page, new RegExp(`^Rosewater Nails.*${city}`));
  await page.getByRole('radio', { name: '$50' }).click();
  await pressButton(page, 'Continue to payment');
}

test('acceptance check 9: a declining card shows "Payment failed" and activates no gift card', async ({
  openApp,
}) => {
  const { salon, customer } = await createFixture();
  const page = await openApp({ user: customer, launchLink });

  await openPaymentPage(page, salon.city);
  await pressPaymentButtons(page, 'Declining card', 'Pay $50');

  await expect(locateText(page, 'Payment failed')).toBeVisible();
  await pressButton(page, 'Back to gift cards');
  await expect(locateText(page, 'No gift cards yet')).toBeVisible();
});

test('a failed payment succeeds with another card', async ({ openApp }) => {
  const { salon, customer } = await createFixture();
  const page = await openApp({ user: customer, launchLink });
  await openPaymentPage(page, salon.city);
  await pressPaymentButtons(page, 'Declining card', 'Pay $50');

  await pressButton(page, 'Try again');
  await pressPaymentButtons(page, 'Approving card', 'Pay $50');

  await expect(locateText(page, 'Your gift card is ready')).toBeVisible();
});

test('a purchase can be completed after the app closes on the payment page', async ({ openApp }) => {
  const { salon, customer } = await createFixture();
  const page = await openApp({ user: customer, launchLink });
  await openPaymentPage(page, salon.city);
  await pressPaymentButtons(page, 'Approving card');

  await page.reload();
  await pressButton(page, /^Finish buying your \$50 gift card/);
  await pressButton(page, 'Try again');
  await pressPaymentButtons(page, 'Approving card', 'Pay $50');
  await pressButton(page, 'Done');

  await expect(locateButton(page, 'Rosewater Nails Balance $50.00')).toBeVisible();
});

test('a paid card is sent to another customer, who spends it', async ({ openApp }) => {
  const { salon, customer, otherCustomer, staff } = await createFixture();
  const page = await openApp({ user: customer, launchLink });
  await openPaymentPage(page, salon.city);
  await pressPaymentButtons(page, 'Approving card', 'Pay $50');

  await pressButton(page, 'Send as a gift');
  await fillField(page, "Recipient's e-mail", otherCustomer.email);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Send gift card');
  await pressButton(page, 'Done');
  const recipientPage = await openApp({ user: otherCustomer, launchLink });
  await pressButton(recipientPage, 'Use');
  const giftCardCode = await locateText(recipientPage, /^\w{4}(-\w{4}){3}$/).innerText();
  await callApi('POST /staff/checkouts', { user: staff, body: { billCents: 4200, giftCardCode } });

  await expect(locateText(page, 'No gift cards yet')).toBeVisible();
  await expect(locateText(recipientPage, '$8.00')).toBeVisible();
});
