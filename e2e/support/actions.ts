import { expect, type Locator, type Page } from '@playwright/test';

import { apiUrl } from './addresses';
import { listMail } from './devServer';

/** Locates `text` on the focused screen. Screens behind it stay in the document, hidden from accessibility. */
export function locateText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function locateButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await locateButton(page, name).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function fillField(page: Page, name: string | RegExp, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Completes the two sign-in screens with the code from the dev mailbox. */
export async function signIn(page: Page, email: string): Promise<void> {
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send me a code');
  await expect(locateText(page, 'Check your e-mail')).toBeVisible();
  const codeMessage = (await listMail(email)).find(({ subject }) => /^\d{6}/.test(subject));
  await fillField(page, '6-digit code', codeMessage.subject.slice(0, 6));
}

/** Makes the API requests whose path matches `pathPattern` stay pending, or fail with a 500. */
export async function interceptApi(
  page: Page,
  pathPattern: RegExp,
  behavior: 'pending' | 'failed',
): Promise<void> {
  await page.route(
    (url) => url.origin === apiUrl && pathPattern.test(url.pathname),
    async (route) => {
      if (behavior === 'failed')
        await route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } });
    },
  );
}
