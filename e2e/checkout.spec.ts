import { expect } from '@playwright/test';

import { locateButton, locateText, openTab, pressButton } from './support/actions';
import { callApi, createFixture, type FixtureUser } from './support/devServer';
import { applyCode, enterBill } from './support/staffActions';
import { test } from './support/test';

const launchLink = 'tenfold://staff/queue';

async function getPointsBalance(user: FixtureUser): Promise<number> {
  return (await callApi('GET /me', { user })).pointsBalance;
}

test('a booked visit is approved in two taps', async ({ openApp }) => {
  const { staff, customer } = await createFixture({
    booking: { status: 'confirmed', startsInMin: 15 },
    isCheckedIn: true,
  });
  const page = await openApp({ user: staff, launchLink });

  await pressButton(page, /Maya Reyes/);
  await pressButton(page, 'Approve · +420 pts');

  await expect(locateText(page, 'Visit approved')).toBeVisible();
  expect(await getPointsBalance(customer)).toBe(420);
});

test('an $80 bill with a 20% offer, a $10 voucher and a $50 gift card leaves $4 to collect', async ({
  openApp,
}) => {
  const { staff, voucherCode, giftCardCode } = await createFixture({
    isCheckedIn: true,
    offer: { kind: 'standard', isClaimed: true },
    voucherPointsCost: 1000,
    giftCardCents: 5000,
  });
  const page = await openApp({ user: staff, launchLink });
  await pressButton(page, /Maya Reyes/);

  await enterBill(page, '80');
  await pressButton(page, 'Apply 20% off · Weekday nail art');
  await applyCode(page, ` ${voucherCode.toLowerCase()} `);
  await applyCode(page, giftCardCode);
  await pressButton(page, 'Approve · +540 pts');

  await expect(locateText(page, 'Maya Reyes earned 540 points')).toBeVisible();
  await expect(locateText(page, '$4.00')).toBeVisible();
});

test('a mistyped bill is voided and entered again', async ({ openApp }) => {
  const { staff, customer } = await createFixture({ isCheckedIn: true });
  const page = await openApp({ user: staff, launchLink });
  await pressButton(page, /Maya Reyes/);
  await enterBill(page, '425');
  await pressButton(page, 'Approve · +4,250 pts');
  await pressButton(page, "Yes, it's $425.00");
  await pressButton(page, 'Done');

  await openTab(page, 'Checkout');
  await pressButton(page, 'Void, $425.00 · Maya Reyes');
  await pressButton(page, 'Void checkout');
  await openTab(page, 'Queue');
  await pressButton(page, /Maya Reyes/);
  await enterBill(page, '42.50');
  await pressButton(page, 'Approve · +420 pts');

  await expect(locateText(page, 'Visit approved')).toBeVisible();
  expect(await getPointsBalance(customer)).toBe(420);
});

test('a bill above $2,000 cannot be approved', async ({ openApp }) => {
  const { staff } = await createFixture({ isCheckedIn: true });
  const page = await openApp({ user: staff, launchLink });
  await pressButton(page, /Maya Reyes/);

  await enterBill(page, '4200');

  await expect(locateText(page, 'A bill can be at most $2,000.')).toBeVisible();
  await expect(locateButton(page, 'Approve')).toBeDisabled();
});

test('a rejected visit leaves the queue', async ({ openApp }) => {
  const { staff } = await createFixture({ isCheckedIn: true });
  const page = await openApp({ user: staff, launchLink });
  await pressButton(page, /Maya Reyes/);
  await enterBill(page, '42');

  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject visit');

  await expect(locateText(page, 'Nobody is waiting')).toBeVisible();
});

test("a checkout without a visit adds to the day's total", async ({ openApp }) => {
  const { staff, giftCardCode } = await createFixture({ giftCardCents: 5000 });
  const page = await openApp({ user: staff, launchLink: 'tenfold://staff/checkouts' });

  await pressButton(page, 'New checkout');
  await enterBill(page, '35');
  await applyCode(page, giftCardCode);
  await pressButton(page, 'Complete checkout');
  await pressButton(page, 'Done');
  await openTab(page, 'Today');

  await expect(locateText(page, '$35')).toBeVisible();
});
