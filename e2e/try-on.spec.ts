import { expect } from '@playwright/test';

import { fillField, locateButton, locateText, pressButton } from './support/actions';
import { callApi, createFixture } from './support/devServer';
import { test } from './support/test';
import {
  handPhotoPath,
  locateOption,
  noHandPhotoPath,
  uploadLibraryPhoto,
  waitForPreview,
} from './support/tryOn';

const launchLink = 'tenfold://try-on';
const sampleNailCenters = [
  [806, 650],
  [626, 263],
  [467, 193],
  [308, 256],
  [176, 423],
];

async function listTryOns(user) {
  return (await callApi('GET /tryons', { user })).items;
}

async function dragNail(page, name, distanceX, distanceY) {
  await locateOption(page, name).hover();
  const { x, y, width, height } = await locateOption(page, name).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distanceX, y + height / 2 + distanceY, { steps: 20 });
  await page.mouse.up();
}

test('acceptance check 10: an almond, medium design lands on each nail and is listed in the try-ons', async ({
  openApp,
}) => {
  const { customer } = await createFixture();
  const page = await openApp({ user: customer, launchLink });
  await uploadLibraryPhoto(page, handPhotoPath);

  for (const name of ['Almond', 'Medium', 'Tortoise']) await locateOption(page, name).click();

  await waitForPreview(page, 'Tortoise on your hand, Almond · Medium');
  const { nailBoxes } = (await listTryOns(customer)).find(({ design }) => design.name === 'Tortoise');
  expect(nailBoxes).toHaveLength(5);
  for (const [index, [x, y]] of sampleNailCenters.entries()) {
    expect(Math.hypot(nailBoxes[index].centerXPx - x, nailBoxes[index].centerYPx - y)).toBeLessThan(15);
  }
  await pressButton(page, 'Close');
  await pressButton(page, 'Your looks');
  await expect(locateButton(page, /Tortoise/)).toBeVisible();
});

test('places the nails manually after no hand is detected', async ({ openApp }) => {
  const { customer } = await createFixture();
  const page = await openApp({ user: customer, launchLink });
  await uploadLibraryPhoto(page, noHandPhotoPath);
  await expect(locateText(page, 'Show the back of your hand in good light')).toBeVisible();

  await pressButton(page, 'Place nails myself');
  await dragNail(page, 'Nail 1 of 5', -200, 40);
  await pressButton(page, 'Done');

  await waitForPreview(page, 'Peach Aura on your hand');
  const [{ nailBoxes, sourcePhoto }] = await listTryOns(customer);
  expect(nailBoxes[0].centerXPx).toBeLessThan(sourcePhoto.widthPx / 2);
});

test('renders again after a detected nail is dragged', async ({ openApp }) => {
  const { customer } = await createFixture();
  const page = await openApp({ user: customer, launchLink });
  await pressButton(page, 'Sample hand, deep skin');

  await pressButton(page, 'Adjust nails');
  await dragNail(page, 'Nail 3 of 5', 0, 60);
  await pressButton(page, 'Done');

  await expect.poll(() => listTryOns(customer)).toHaveLength(2);
  const [adjusted, detected] = await listTryOns(customer);
  expect(adjusted.nailBoxes[2].centerYPx).toBeGreaterThan(detected.nailBoxes[2].centerYPx + 100);
});

test('lists a saved try-on under Saved', async ({ openApp }) => {
  const { customer } = await createFixture();
  const page = await openApp({ user: customer, launchLink });
  await pressButton(page, 'Sample hand, light skin');

  await pressButton(page, 'Save');

  await expect(locateButton(page, 'Saved')).toBeVisible();
  const galleryPage = await openApp({ user: customer, launchLink: 'tenfold://try-ons' });
  await locateOption(galleryPage, 'Saved').click();
  await expect(locateButton(galleryPage, /Peach Aura/)).toBeVisible();
});

test('carries the design, shape and length into a booking', async ({ openApp }) => {
  const { customer, salon } = await createFixture();
  const page = await openApp({ user: customer, launchLink });
  await pressButton(page, 'Sample hand, medium skin');
  await locateOption(page, 'Coffin').click();

  await pressButton(page, 'Book this look');
  await fillField(page, 'Salon, city or ZIP code', salon.city);
  await expect(locateButton(page, /^Amber Nail Studio/)).toHaveCount(1);
  await pressButton(page, /^Rosewater Nails/);
  await pressButton(page, /^Gel manicure/);
  await locateOption(page, '3:00 PM').click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Request booking');

  await expect(locateText(page, 'Request sent')).toBeVisible();
  const { items } = await callApi('GET /bookings?period=upcoming', { user: customer });
  expect(items).toMatchObject([{ design: { name: 'Peach Aura', shape: 'coffin', length: 'medium' } }]);
});

test('zooms the preview on a double tap', async ({ openApp }) => {
  const page = await openApp({ user: (await createFixture()).customer, launchLink });
  await pressButton(page, 'Sample hand, tan skin');
  const preview = page.getByRole('img', { name: 'Peach Aura on your hand' });

  await preview.dblclick({ position: { x: 195, y: 120 } });

  await expect
    .poll(async () => (await preview.boundingBox()).width)
    .toBeGreaterThan(2 * page.viewportSize().width);
});

test('rotates a nail by its handle', async ({ openApp }) => {
  const { customer } = await createFixture();
  const page = await openApp({ user: customer, launchLink });
  await pressButton(page, 'Sample hand, tan skin');
  await pressButton(page, 'Adjust nails');
  await locateOption(page, 'Nail 3 of 5').click();
  const { x, y, width } = await locateOption(page, 'Nail 3 of 5').boundingBox();

  await page.mouse.move(x + width / 2, y - 20);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 35, y, { steps: 20 });
  await page.mouse.up();
  await pressButton(page, 'Done');

  await expect.poll(async () => (await listTryOns(customer))[0].nailBoxes[2].angleDeg).toBeGreaterThan(30);
});
