import { expect } from '@playwright/test';

import { captureScreen, createSeedSession } from './capture';
import { fillField, interceptApi, locateButton, locateText, pressButton } from '../../e2e/support/actions';
import { createFixture } from '../../e2e/support/devServer';
import { uploadArtwork } from '../../e2e/support/staffActions';
import { test } from '../../e2e/support/test';

for (const path of ['salon', 'services', 'offers', 'portfolio', 'photos', 'hours', 'settings']) {
  test(`editor-${path}`, async ({ openApp }) => {
    const page = await openApp({
      user: await createSeedSession('staff'),
      launchLink: `tenfold://staff/${path}`,
    });
    await page.waitForLoadState('networkidle');
    await captureScreen(page, `editor-${path}`);
  });
}

for (const path of ['offers', 'portfolio', 'photos', 'closures']) {
  test(`editor-${path}-empty`, async ({ openApp }) => {
    const { staff } = await createFixture({ hasNoPhotos: true });
    const page = await openApp({ user: staff, launchLink: `tenfold://staff/${path}` });
    await page.waitForLoadState('networkidle');
    await captureScreen(page, `editor-${path}-empty`);
  });
}

test('editor-closure-form', async ({ openApp }) => {
  const page = await openApp({ user: (await createFixture()).staff, launchLink: 'tenfold://staff/closures' });
  await pressButton(page, 'Add closed dates');
  await captureScreen(page, 'editor-closure-form');

  await pressButton(page, 'Save');
  await expect(locateButton(page, /^Reopen/)).toBeVisible();
  await captureScreen(page, 'editor-closures');
});

test('editor-service-form', async ({ openApp }) => {
  const page = await openApp({ user: (await createFixture()).staff, launchLink: 'tenfold://staff/services' });
  await pressButton(page, /^Gel manicure/);
  await fillField(page, 'Price', '1.250');
  await pressButton(page, 'Save');
  await captureScreen(page, 'editor-service-form');
});

test('editor-offer-form', async ({ openApp }) => {
  const page = await openApp({
    user: await createSeedSession('staff'),
    launchLink: 'tenfold://staff/offers',
  });
  await pressButton(page, 'New offer');
  await page.getByRole('radio', { name: 'Flash sale' }).click();
  await captureScreen(page, 'editor-offer-form');

  await locateText(page, /salon's time zone/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-offer-form-period');

  await pressButton(page, /^End time/);
  await captureScreen(page, 'editor-time-picker');
});

test('editor-portfolio-item', async ({ openApp }) => {
  const page = await openApp({
    user: (await createFixture({ hasNoPhotos: true })).staff,
    launchLink: 'tenfold://staff/portfolio',
  });
  await uploadArtwork(page, ['portfolio-daisy.jpg']);
  await pressButton(page, 'Add a caption');
  await captureScreen(page, 'editor-portfolio-item');

  await pressButton(page, 'Back');
  await interceptApi(page, /^\/media$/, 'pending');
  await uploadArtwork(page, ['portfolio-aura.jpg', 'portfolio-chrome.jpg']);
  await expect(locateText(page, 'Uploading 1 of 2')).toBeVisible();
  await captureScreen(page, 'editor-portfolio-uploading');
});
