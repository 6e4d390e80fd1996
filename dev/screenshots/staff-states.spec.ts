import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { captureScreen, createSeedSession } from './capture';
import { locateText } from '../../e2e/support/actions';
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
