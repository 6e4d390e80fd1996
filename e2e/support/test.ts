import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import type { FakeDeviceSettings } from '@dev/fakes/createFakeServices';

import { interceptApi } from './actions';
import { apiUrl, appUrl } from './addresses';
import type { FixtureUser } from './devServer';

interface PhoneOptions extends Omit<FakeDeviceSettings, 'apiUrl'> {
  /** The signed-in user. Without one the app opens on sign-in. */
  user?: FixtureUser;
  /** The phone's zone. The default is that of the user's salon. */
  timezone?: string;
  locale?: string;
  /** API paths whose requests never complete, or fail with a 500. */
  pendingPaths?: RegExp;
  failedPaths?: RegExp;
}

/** Its `openApp` launches the app on a separate simulated phone. An uncaught page error fails the test. */
export const test = baseTest.extend<{ openApp: (options?: PhoneOptions) => Promise<Page> }>({
  openApp: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provideFixture(
      async ({
        user,
        timezone = user?.timezone,
        locale = 'en-US',
        pendingPaths,
        failedPaths,
        ...deviceSettings
      } = {}) => {
        const storedItems = user
          ? [{ name: 'session', value: JSON.stringify({ token: user.token, userId: user.userId }) }]
          : [];
        const context = await browser.newContext({
          timezoneId: timezone,
          locale,
          reducedMotion: 'reduce',
          storageState: { cookies: [], origins: [{ origin: appUrl, localStorage: storedItems }] },
        });
        contexts.push(context);
        await context.addInitScript((settings) => Object.assign(window, { tenfoldTestSettings: settings }), {
          apiUrl,
          ...deviceSettings,
        });
        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error));
        if (pendingPaths) await interceptApi(page, pendingPaths, 'pending');
        if (failedPaths) await interceptApi(page, failedPaths, 'failed');
        await page.goto('/');
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
