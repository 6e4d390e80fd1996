import { expect, type Locator, type Page } from '@playwright/test';

import { locateButton, pressButton } from './actions';

export const handPhotoPath = 'assets/try-on/sample-hand-tan.jpg';
export const noHandPhotoPath = 'server/dev/fixture/artwork/cover-blush.jpg';

/** Uploads the first own photo of a user, from the Try-On tab. */
export async function uploadLibraryPhoto(page: Page, photoPath: string): Promise<void> {
  await pressButton(page, 'Choose from library');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Agree and continue');
  await (await fileChooser).setFiles(photoPath);
}

export function locateOption(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

/** Waits until the preview whose label matches `label` is current, and its image has loaded over the original. */
export async function waitForPreview(page: Page, label: string): Promise<void> {
  await expect(page.getByRole('img', { name: label }).locator('img')).toHaveCount(2);
  await expect(locateButton(page, 'Book this look')).toBeEnabled();
}
