import { DateTime } from 'luxon';

import type { Phone } from './support/phone';

import { expect, test } from './support/fixtures';

async function chooseCaseAction(phone: Phone, name: string) {
  await phone.openCase();
  await phone.pressButton('More actions');
  await phone.pressButton(name);
}

test.beforeEach(async ({ phone, provider }) => {
  await phone.signIn(provider.manager);
});

test('check 4: a new case with two approval periods is listed and shows the current grant', async ({
  phone,
  provider,
}) => {
  const { page } = phone;
  await phone.openTab('Cases');
  await phone.pressButton('New case');
  await phone.fillField('Name', 'Familie Yılmaz');
  await phone.fillField('Client reference', 'N-51.3-0412');
  await page.getByRole('combobox', { name: 'Type of help' }).selectOption('Family support (§ 31)');
  await phone.pressButton(/^Welfare office/);
  await phone.selectOption('Jugendamt Nord');
  await phone.pressButton(/^Case lead/);
  await phone.selectOption('Lena Brandt');
  await phone.pickDateTime('Start date', '2020-01-01');
  await phone.pickDateTime('End date', '2020-12-31');
  await phone.fillField('Hours per month', '20');
  await phone.fillField('Hourly rate (€)', '62,50');
  await phone.pressButton('Add period');
  await phone.pickDateTime('End date', '2098-12-31');
  await page.getByRole('textbox', { name: 'Hours per month' }).last().fill('16,5');

  await phone.pressButton('Save case');

  await expect(phone.getText('0:00 of 16:30 h')).toBeVisible();
  await phone.pressButton('Back');
  await expect(phone.getButton(/Familie Yılmaz/)).toBeVisible();
  const { cases } = await provider.admin.callApi('GET /sync/snapshot');
  expect(cases.find(({ name }) => name === 'Familie Yılmaz').approvalPeriods).toMatchObject([
    { endDate: '2020-12-31', grantedMinutesPerMonth: 1200, startDate: '2020-01-01' },
    { endDate: '2098-12-31', grantedMinutesPerMonth: 990, startDate: '2021-01-01' },
  ]);
});

test('check 7: an archived case leaves the worker’s list and is in the managers’ archive', async ({
  phone,
  phoneFactory,
  provider,
}) => {
  const workerPhone = await phoneFactory();
  await workerPhone.signIn(provider.worker);
  await workerPhone.openTab('Cases');
  await expect(workerPhone.getText('Familie Nowak')).toBeVisible();

  await chooseCaseAction(phone, 'Archive case');
  await phone.pressButton('Archive case');

  await expect(workerPhone.getText('No cases assigned')).toBeVisible();
  await expect(workerPhone.getButton('Archive')).toHaveCount(0);
  await phone.pressButton('Back');
  await expect(phone.getText('No active cases')).toBeVisible();
  await phone.pressButton('Archive');
  await expect(phone.getText('Familie Nowak')).toBeVisible();
  await workerPhone.openLink(`fallnah://cases/${provider.caseFile.id}`);
  await expect(workerPhone.getText('No access')).toBeVisible();
});

test('check 8: opening a case adds the user and the time to its access log', async ({
  phone,
  phoneFactory,
  provider,
}) => {
  const workerPhone = await phoneFactory();
  await workerPhone.signIn(provider.worker);
  const earliestMs = Date.now();
  await workerPhone.openCase();
  await expect(workerPhone.getText('No entries yet')).toBeVisible();
  const { items } = await provider.admin.callApi(`GET /cases/${provider.caseFile.id}/access-log`);
  const { at } = items.find(({ userId }) => userId === provider.worker.userId);
  expect(Date.parse(at)).toBeGreaterThanOrEqual(earliestMs);
  expect(Date.parse(at)).toBeLessThanOrEqual(Date.now());
  const expectedTime = DateTime.fromISO(at, { zone: 'Europe/Berlin' }).toFormat('HH:mm');

  await chooseCaseAction(phone, 'Access log');

  await expect(
    phone.page.getByRole('group').filter({ hasText: `Lena BrandtOpened${expectedTime}` }),
  ).toBeVisible();
});

test('Back takes a press while a toast covers it', async ({ phone }) => {
  await chooseCaseAction(phone, 'Edit case');
  await phone.pressButton('Save case');
  await expect(phone.getText('Case saved')).toBeInViewport({ ratio: 1 });

  // Without force, Playwright would wait until the toast has gone.
  await phone.getButton('Back').click({ force: true });

  await expect(phone.getButton('New case')).toBeVisible();
});
