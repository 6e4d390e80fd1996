import { expect } from '@playwright/test';

import { captureScreen, createSeedSession } from './capture';
import { locateText, pressButton } from '../../e2e/support/actions';
import { createFixture } from '../../e2e/support/devServer';
import { test } from '../../e2e/support/test';

const launchLink = 'tenfold://rewards';

test('rewards', async ({ openApp }) => {
  const page = await openApp({ user: await createSeedSession('customer'), launchLink });
  await expect(locateText(page, 'Recent activity')).toBeVisible();
  await captureScreen(page, 'rewards');

  await pressButton(page, 'History');
  await captureScreen(page, 'points-history');
});

for (const locale of ['es', 'vi']) {
  test(`rewards-${locale}`, async ({ openApp }) => {
    const { customer } = await createFixture({
      pointsBalance: 620,
      voucherPointsCost: 500,
      giftCardCents: 12_550,
    });
    const page = await openApp({ user: customer, launchLink, locale });
    await expect(locateText(page, '$125.50')).toBeVisible();
    await captureScreen(page, `rewards-${locale}`);
  });
}

test('redeem', async ({ openApp }) => {
  const { customer } = await createFixture({ pointsBalance: 1240 });
  const page = await openApp({ user: customer, launchLink });
  await pressButton(page, 'Redeem $10 off');
  await captureScreen(page, 'redeem-confirm');

  await pressButton(page, 'Redeem 1,000 points');
  await expect(locateText(page, 'Your Reward voucher is ready')).toBeVisible();
  await captureScreen(page, 'redeem-success');

  await pressButton(page, 'View voucher');
  await captureScreen(page, 'voucher');
});
