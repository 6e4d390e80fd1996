import type { Locator, Page } from '@playwright/test';

import { pressButton } from './actions';

export function locateBalance(page: Page, formattedPoints: string): Locator {
  return page.getByRole('group', { name: `Your points: ${formattedPoints}`, exact: true });
}

export function locateSlot(page: Page, time: string): Locator {
  return page.getByRole('radio', { name: time, exact: true });
}

/** Selects `time` on the time step of a booking and opens the review step. */
export async function continueWithSlot(page: Page, time: string): Promise<void> {
  await locateSlot(page, time).click();
  await pressButton(page, 'Continue');
}

/** Presses the buttons with `names` on the dev server's payment page. */
export async function pressPaymentButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  const paymentPage = page.getByTitle('Payment page').contentFrame();
  for (const name of names) await paymentPage.getByRole('button', { name }).click();
}
