import { defineConfig } from '@playwright/test';

import { API_PORT, CHROMIUM_LAUNCH_OPTIONS, PREVIEW_PORT } from './e2e/support/environment';

const env = { API_PORT: String(API_PORT), PREVIEW_PORT: String(PREVIEW_PORT) };

export default defineConfig({
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  testDir: 'e2e',
  timeout: 120_000,
  use: {
    actionTimeout: 30_000,
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    viewport: { height: 844, width: 390 },
  },
  webServer: [
    {
      command: 'poetry -C server run python -m dev --temporary --no-demo-data',
      env,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
      timeout: 180_000,
      url: `http://127.0.0.1:${API_PORT}/health`,
    },
    {
      command:
        'vite build -c dev/vite.config.mjs -l error && vite preview -c dev/vite.config.mjs -l error',
      env,
      port: PREVIEW_PORT,
      timeout: 300_000,
    },
  ],
  workers: 2,
});
