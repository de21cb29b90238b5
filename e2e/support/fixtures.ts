import { test as baseTest, type BrowserContext } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

import { PREVIEW_PORT } from './environment';
import { Phone } from './phone';
import { createProvider, getBerlinTime, type Provider } from './provider';
import { SecondServer } from './secondServer';

type Fixtures = {
  phone: Phone;
  phoneFactory: () => Promise<Phone>;
  provider: Provider;
  secondServer: SecondServer;
  stableDate: undefined;
};

export const test = baseTest.extend<Fixtures>({
  async phone({ page }, use) {
    await page.goto('/');
    await use(new Phone(page));
  },
  async phoneFactory({ browser }, use) {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await page.goto('/');
      return new Phone(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  async provider({}, use) {
    await use(await createProvider());
  },
  async secondServer({ page }, use, testInfo) {
    const server = new SecondServer(
      PREVIEW_PORT + 1 + testInfo.parallelIndex,
      testInfo.outputPath('media'),
    );
    try {
      await server.startProcess();
      await use(server);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    } finally {
      await server.killProcess();
    }
  },
  // The server runs on the real clock, so a test that could span midnight starts after it.
  stableDate: [
    async ({}, use, { timeout }) => {
      const remainingMs = getBerlinTime().endOf('day').diffNow().toMillis();
      await sleep(remainingMs < timeout ? remainingMs + 1000 : 0);
      await use(undefined);
    },
    { auto: true, timeout: 0 },
  ],
});

export { expect } from '@playwright/test';
