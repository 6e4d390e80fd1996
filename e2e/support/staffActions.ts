import type { Page } from '@playwright/test';

import { fillField, pressButton } from './actions';

/** Types `amountText`, such as "42.50", on the checkout keypad. */
export async function enterBill(page: Page, amountText: string): Promise<void> {
  for (const key of amountText) await pressButton(page, key === '.' ? 'Decimal point' : key);
}

/** Submits a voucher or gift card code on the checkout screen. */
export async function applyCode(page: Page, code: string): Promise<void> {
  await pressButton(page, 'Scan or enter a code');
  await fillField(page, 'Voucher or gift card code', code);
  await pressButton(page, 'Apply');
}

/** Uploads seed artwork, such as "cover-sage.jpg", through "Add photos". */
export async function uploadArtwork(page: Page, fileNames: string[]): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photos');
  await (await fileChooserPromise).setFiles(fileNames.map((name) => `server/dev/fixture/artwork/${name}`));
}
