import { expect, type Page } from '@playwright/test';

import { fillField, locateButton, locateText, openTab, pressButton } from './support/actions';
import { locateBalance } from './support/customerActions';
import { callApi, createFixture } from './support/devServer';
import { applyCode, enterBill } from './support/staffActions';
import { test } from './support/test';

async function startCheckoutWithCode(staffPage: Page, code: string) {
  await pressButton(staffPage, 'New checkout');
  await enterBill(staffPage, '42');
  await applyCode(staffPage, code);
}

test('acceptance check 1: a new customer has 0 points, disabled tiers and no history', async ({
  openApp,
}) => {
  const { customer } = await createFixture();
  const page = await openApp({ user: customer });

  await openTab(page, 'Rewards');

  await expect(page.getByRole('button', { name: /^Redeem/, disabled: true })).toHaveCount(3);
  await expect(locateBalance(page, '0')).toBeVisible();
  await expect(locateText(page, 'No points history yet')).toBeVisible();
});

test('a customer who types the code on the staff phone appears in the queue', async ({ openApp }) => {
  const { customer, staff } = await createFixture();
  const page = await openApp({ user: customer });
  const staffPage = await openApp({ user: staff });
  await openTab(staffPage, 'QR code');

  await pressButton(page, 'Check in');
  await page.getByRole('radio', { name: 'Enter code' }).click();
  await fillField(page, '6-digit code', await locateText(staffPage, /^\d{3} \d{3}$/).innerText());
  await openTab(staffPage, 'Queue');

  await expect(locateText(page, "You're checked in")).toBeVisible();
  await expect(locateButton(staffPage, /Maya Reyes/)).toBeVisible();
});

test('acceptance check 2: approving a $42.00 visit awards 420 points in one history entry', async ({
  openApp,
}) => {
  const { customer, staff } = await createFixture({ isCheckedIn: true });
  const page = await openApp({ user: customer });
  const staffPage = await openApp({ user: staff });
  await pressButton(page, /^Checked in at/);

  await openTab(staffPage, 'Queue');
  await pressButton(staffPage, /Maya Reyes/);
  await enterBill(staffPage, '42');
  await pressButton(staffPage, 'Approve · +420 pts');

  await expect(locateText(page, 'points are yours')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(locateBalance(page, '420')).toBeVisible();
  await openTab(page, 'Rewards');
  await pressButton(page, 'History');
  await expect(locateText(page, /^[+−]\d/)).toHaveText(['+420']);
});

test('acceptance check 3: a second scan on the same day creates no visit', async ({ openApp }) => {
  const { customer, staff } = await createFixture({ isCheckedIn: true });
  const page = await openApp({ user: customer, permissions: { camera: 'granted' } });
  await pressButton(page, 'Check in');
  const { link } = await callApi('GET /staff/checkin-code', { user: staff });

  await fillField(page, 'QR code content', link);

  await expect(locateText(page, 'Already checked in today')).toBeVisible();
  expect((await callApi('GET /visits', { user: customer })).items).toHaveLength(1);
});

test('acceptance check 4: redeeming $10 from 1,200 points leaves 200 and an active voucher', async ({
  openApp,
}) => {
  const { customer } = await createFixture({ pointsBalance: 1200 });
  const page = await openApp({ user: customer });

  await openTab(page, 'Rewards');
  await pressButton(page, 'Redeem $10 off');
  await pressButton(page, 'Redeem 1,000 points');
  await pressButton(page, 'Done');

  await expect(locateBalance(page, '200')).toBeVisible();
  await expect(locateButton(page, /^\$10 Reward voucher/)).toBeVisible();
  await pressButton(page, 'History');
  await expect(locateText(page, '−1,000')).toBeVisible();
});

test('acceptance check 5: the second checkout with one voucher shows "Already used"', async ({ openApp }) => {
  const { customer, staff } = await createFixture({ voucherPointsCost: 1000 });
  const page = await openApp({ user: customer, launchLink: 'tenfold://rewards' });
  const staffPage = await openApp({ user: staff });
  await pressButton(page, /Reward voucher/);
  const voucherCode = await locateText(page, /^\w{4}-\w{4}$/).innerText();

  await openTab(staffPage, 'Checkout');
  await startCheckoutWithCode(staffPage, voucherCode);
  await pressButton(staffPage, 'Complete checkout');
  await pressButton(staffPage, 'Done');
  await startCheckoutWithCode(staffPage, voucherCode);

  await expect(locateText(staffPage, 'Already used')).toBeVisible();
  await expect(locateText(page, 'Voucher used')).toBeVisible();
});

test('Points History loads older entries as it scrolls', async ({ openApp }) => {
  const { customer } = await createFixture({ pointsEntryCount: 60 });
  const page = await openApp({ user: customer, launchLink: 'tenfold://points' });
  const entries = locateText(page, '+50');

  await expect(async () => {
    await entries.last().scrollIntoViewIfNeeded();
    expect(await entries.count()).toBe(60);
  }).toPass({ intervals: [200] });
});
