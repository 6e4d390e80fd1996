import { expect } from '@playwright/test';

import { captureScreen } from './capture';
import { interceptApi, locateText, pressButton } from '../../e2e/support/actions';
import { createFixture } from '../../e2e/support/devServer';
import { test } from '../../e2e/support/test';
import { locateOption, noHandPhotoPath, uploadLibraryPhoto, waitForPreview } from '../../e2e/support/tryOn';

async function openTryOn(openApp, options = {}) {
  return openApp({ user: (await createFixture()).customer, launchLink: 'tenfold://try-on', ...options });
}

async function openEditor(openApp) {
  const page = await openTryOn(openApp);
  await pressButton(page, 'Sample hand, tan skin');
  await waitForPreview(page, 'Peach Aura on your hand');
  return page;
}

async function captureWithText(page, text, name) {
  await expect(locateText(page, text)).toBeVisible();
  await captureScreen(page, name);
}

test('try-on-start', async ({ openApp }) => {
  const page = await openTryOn(openApp, { permissions: { camera: 'denied' } });
  await captureWithText(page, 'Take a photo', 'try-on-start');

  await pressButton(page, 'Take a photo');
  await captureScreen(page, 'try-on-consent');

  await pressButton(page, 'Agree and continue');
  await captureWithText(page, 'Camera is off', 'try-on-camera-denied');
});

test('try-on-upload-failed', async ({ openApp }) => {
  const page = await openTryOn(openApp, { failedPaths: /^\/media$/ });
  await pressButton(page, 'Sample hand, tan skin');
  await captureWithText(page, "Your photo didn't upload", 'try-on-upload-failed');

  await page.context().setOffline(true);
  await captureWithText(page, /You're offline/, 'try-on-start-offline');
});

test('try-on-editor', async ({ openApp }) => {
  const page = await openEditor(openApp);
  await captureScreen(page, 'try-on-editor');

  await pressButton(page, 'Adjust nails');
  await locateOption(page, 'Nail 2 of 5').click();
  await captureScreen(page, 'try-on-adjust');
});

test('try-on-editor-failed', async ({ openApp }) => {
  const page = await openEditor(openApp);
  await interceptApi(page, /^\/tryons$/, 'failed');
  await locateOption(page, 'Daisy').click();
  await captureWithText(page, "We couldn't paint that look", 'try-on-editor-failed');

  await locateOption(page, 'Peach Aura').click();
  await page.context().setOffline(true);
  await captureWithText(page, /You're offline/, 'try-on-editor-offline');
});

test('try-on-editor-loading', async ({ openApp }) => {
  const page = await openTryOn(openApp, { pendingPaths: /^\/designs$/ });
  await pressButton(page, 'Sample hand, light skin');
  await captureWithText(page, 'Book this look', 'try-on-editor-loading');
});

test('try-on-no-hand', async ({ openApp }) => {
  const page = await openTryOn(openApp);
  await uploadLibraryPhoto(page, noHandPhotoPath);
  await captureWithText(page, 'Place nails myself', 'try-on-no-hand');
});

test('try-on-gallery', async ({ openApp }) => {
  const page = await openEditor(openApp);
  for (const name of ['French', 'Tortoise', 'Cat Eye']) {
    await locateOption(page, name).click();
    await waitForPreview(page, `${name} on your hand`);
  }
  await pressButton(page, 'Close');
  await captureWithText(page, 'Cat Eye', 'try-on-start-with-looks');

  await pressButton(page, 'Your looks');
  await captureWithText(page, 'Cat Eye', 'try-on-gallery');
});

test('try-on-detail', async ({ openApp }) => {
  const page = await openEditor(openApp);
  await pressButton(page, 'Close');
  await pressButton(page, /Peach Aura/);
  await waitForPreview(page, 'Peach Aura on your hand');
  await captureScreen(page, 'try-on-detail');

  await pressButton(page, 'Delete this look');
  await captureWithText(page, 'Delete this look?', 'try-on-delete');
});

test('try-on-gallery-states', async ({ openApp }) => {
  const launchLink = 'tenfold://try-ons';
  await captureWithText(await openTryOn(openApp, { launchLink }), 'No recent looks', 'try-on-gallery-empty');
  await captureWithText(
    await openTryOn(openApp, { launchLink, pendingPaths: /^\/tryons/ }),
    'Recent',
    'try-on-gallery-loading',
  );
  await captureWithText(
    await openTryOn(openApp, { launchLink, failedPaths: /^\/tryons/ }),
    'Retry',
    'try-on-gallery-failed',
  );
});
