import { expect } from '@playwright/test';

import { captureScreen } from './capture';
import { fillField, locateText } from '../../e2e/support/actions';
import { callApi, createFixture } from '../../e2e/support/devServer';
import { test } from '../../e2e/support/test';

for (const camera of ['undetermined', 'granted', 'denied'] as const) {
  test(`check-in-camera-${camera}`, async ({ openApp }) => {
    const { customer } = await createFixture();
    const page = await openApp({ user: customer, launchLink: 'tenfold://check-in', permissions: { camera } });
    await expect(locateText(page, 'Earn points for this visit')).toBeVisible();
    await captureScreen(page, `check-in-camera-${camera}`);
  });
}

test('check-in-code', async ({ openApp }) => {
  const { customer } = await createFixture();
  const page = await openApp({ user: customer, launchLink: 'tenfold://check-in' });
  await page.getByRole('radio', { name: 'Enter code' }).click();
  await fillField(page, '6-digit code', '482913');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'check-in-code');
});

test('visit-approved', async ({ openApp }) => {
  const { customer, staff, visitId } = await createFixture({ isCheckedIn: true, pointsBalance: 820 });
  const page = await openApp({ user: customer, launchLink: `tenfold://visits/${visitId}` });
  await expect(locateText(page, "You're checked in")).toBeVisible();
  await captureScreen(page, 'visit-pending');

  await callApi('POST /staff/checkouts', { user: staff, body: { visitId, billCents: 4200 } });
  await expect(locateText(page, '+420')).toBeVisible();
  await captureScreen(page, 'visit-approved');
});

test('visit-rejected', async ({ openApp }) => {
  const { customer, staff, visitId } = await createFixture({ isCheckedIn: true });
  await callApi(`POST /staff/visits/${visitId}/reject`, { user: staff });
  const page = await openApp({ user: customer, launchLink: `tenfold://visits/${visitId}` });
  await expect(locateText(page, 'Visit not approved')).toBeVisible();
  await captureScreen(page, 'visit-rejected');
});
