import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { captureScreen, createSeedSession } from './capture';
import { locateText, pressButton } from '../../e2e/support/actions';
import { createFixture } from '../../e2e/support/devServer';
import { test } from '../../e2e/support/test';

const apiPaths = /^\/(staff|notifications)/;
const linkPathsByScreen = {
  today: '',
  queue: 'staff/queue',
  checkouts: 'staff/checkouts',
  checkout: `staff/checkout/${randomUUID()}`,
  'checkin-code': 'staff/checkin-code',
  'staff-booking': `staff/bookings/${randomUUID()}`,
  'editor-salon': 'staff/salon',
  'editor-offers': 'staff/offers',
  inbox: 'inbox',
};

for (const [screenName, linkPath] of Object.entries(linkPathsByScreen)) {
  const launchLink = `tenfold://${linkPath}`;

  test(`${screenName}-loading`, async ({ openApp }) => {
    const page = await openApp({
      user: await createSeedSession('staff'),
      launchLink,
      pendingPaths: apiPaths,
    });
    await expect(page.getByText('Add walk-in')).toBeAttached();
    await captureScreen(page, `${screenName}-loading`);
  });

  test(`${screenName}-failed`, async ({ openApp }) => {
    const page = await openApp({ user: await createSeedSession('staff'), launchLink, failedPaths: apiPaths });
    await expect(locateText(page, "That didn't load")).toBeVisible();
    await captureScreen(page, `${screenName}-failed`);
  });
}

for (const locale of ['es-US', 'vi-VN']) {
  test(`staff-${locale}`, async ({ openApp }) => {
    const { staff } = await createFixture({
      booking: { status: 'requested', startsInMin: 90 },
      isCheckedIn: true,
    });
    const page = await openApp({ user: staff, locale });
    await expect(page.getByText('Maya Reyes').first()).toBeVisible();
    await captureScreen(page, `today-${locale}`);

    await page.getByRole('tab').nth(1).click();
    await pressButton(page, /Maya Reyes/);
    await expect(page.getByRole('button', { name: '· +' })).toBeEnabled();
    await captureScreen(page, `checkout-${locale}`);
  });
}
