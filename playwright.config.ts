import { defineConfig } from '@playwright/test';
import which from 'which';

import { apiPort, apiUrl, appPort, appUrl } from './e2e/support/addresses';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: appUrl,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'screenshots', testDir: 'dev/screenshots', timeout: 300_000, use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: `go -C server run ./dev -scratch-suffix _e2e_${apiPort}`,
      env: { HTTP_ADDRESS: `127.0.0.1:${apiPort}` },
      url: `${apiUrl}/readyz`,
      timeout: 300_000,
    },
    {
      command: `expo export --platform web dev/browser && serve --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${appPort} dev/browser/dist`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
      port: appPort,
      timeout: 300_000,
    },
  ],
});
