import { test } from '@playwright/test';
import { DateTime } from 'luxon';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import { Phone } from '../support/phone';
import { callApi, exchangeCode } from '../support/provider';
import { CAPTURE_TIME, DEMO_USERS, type DemoRole, getSessionPath } from './settings';

// Creating sign-in codes revokes the unused ones.
test.describe.configure({ mode: 'serial' });

async function createSignInCode(role: DemoRole) {
  const demoCodes = await callApi('POST /dev/sign-in-codes');
  return demoCodes.find(({ label }) => label.startsWith(DEMO_USERS[role])).code;
}

test('clock the worker in', async () => {
  const worker = await exchangeCode(await createSignInCode('worker'));
  const [site] = await callApi('POST /dev/site-codes');
  await worker.callApi('POST /clock-events', {
    at: DateTime.fromISO(CAPTURE_TIME, { setZone: true }).set({ hour: 8, minute: 0 }).toISO(),
    id: randomUUID(),
    method: 'qr',
    qrToken: site.code,
    type: 'in',
  });
});

for (const role of ['admin', 'worker'] as const) {
  test(`store the ${role}'s session without cached data`, async ({ page }) => {
    await page.route('**/dev/sign-in-codes', (route) => route.fulfill({ json: [] }));
    await page.goto('/');
    await new Phone(page).signIn({ code: await createSignInCode(role) });
    const entries = await page.evaluate(() => Object.entries(localStorage));
    const storage = Object.fromEntries(entries.filter(([key]) => !key.startsWith('cache.')));
    writeFileSync(getSessionPath(role), JSON.stringify(storage));
  });
}
