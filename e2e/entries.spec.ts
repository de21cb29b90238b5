import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone, provider }) => {
  await provider.planAppointment({ minutes: 50 });
  await phone.signIn(provider.worker);
});

test('check 2: an entry saved in flight mode is pending, then syncs by itself', async ({
  phone,
  provider,
}) => {
  await phone.setState({ network: 'offline' });
  await phone.page.reload();
  await phone.pressButton(/Documentation open/);
  await phone.fillField('What happened?', 'Practised the morning routine.');
  await phone.pressButton('Save entry');
  await expect(phone.getButton(/Practised the morning routine/)).toContainText('Pending');

  await phone.setState({ network: 'online' });

  await expect(phone.getButton(/Practised the morning routine/)).toContainText('Synced');
  await expect(phone.getText('Pending')).toHaveCount(0);
  const { items } = await provider.admin.callApi(`GET /cases/${provider.caseFile.id}/entries`);
  expect(items).toMatchObject([{ durationMinutes: 45, text: 'Practised the morning routine.' }]);
});

test('check 3: the stepper offers 45 or 60 minutes for a 50-minute visit', async ({ phone }) => {
  await phone.pressButton(/Documentation open/);
  await expect(phone.getText('45 min')).toBeVisible();

  await phone.pressButton('15 minutes more');

  await expect(phone.getText('1 h')).toBeVisible();
  await phone.pressButton('15 minutes less');
  await expect(phone.getText('45 min')).toBeVisible();
});

test('check 5: a confidential entry is hidden from another worker and shown to the manager', async ({
  phone,
  phoneFactory,
  provider,
}) => {
  await provider.createEntry({ text: 'Visible to the whole team.' });
  await phone.pressButton(/Documentation open/);
  await phone.fillField('What happened?', 'Child protection consultation.');
  await phone.page.getByRole('switch', { name: 'Confidential' }).click();
  await phone.pressButton('Save entry');
  await expect(phone.getButton(/Child protection consultation/)).toContainText('Synced');

  const colleaguePhone = await phoneFactory();
  await colleaguePhone.signIn(provider.otherWorker);
  await colleaguePhone.openCase();
  const managerPhone = await phoneFactory();
  await managerPhone.signIn(provider.manager);
  await managerPhone.openCase();

  await expect(managerPhone.getText('Child protection consultation.')).toBeVisible();
  await expect(colleaguePhone.getText('Visible to the whole team.')).toBeVisible();
  await expect(colleaguePhone.getText('Child protection consultation.')).toHaveCount(0);
  const storedData = await colleaguePhone.page.evaluate(() => JSON.stringify(localStorage));
  expect(storedData).toContain('Visible to the whole team.');
  expect(storedData).not.toContain('Child protection consultation.');
});

test('a visit planned and documented offline leads to the next open visit, and both sync', async ({
  phone,
  provider,
}) => {
  await phone.setState({ network: 'offline' });
  await phone.pressButton('Add entry or visit');
  await phone.pressButton(/^Plan a visit/);
  await phone.pickDateTime('Start', '15:00');
  await phone.pressButton('Save visit');
  await phone.pressButton(/^15:00.*Documentation open/);
  await phone.fillField('What happened?', 'Met the class teacher.');
  await phone.pressButton('Save entry');
  await phone.pressButton(/^Next: Familie Nowak/);
  await phone.fillField('What happened?', 'Practised the morning routine.');
  await phone.pressButton('Save entry');
  await expect(phone.getText('Entry saved. Everything is documented.')).toBeVisible();

  await phone.setState({ network: 'online' });

  await expect(phone.getButton(/Practised the morning routine/)).toContainText('Synced');
  const { items } = await provider.admin.callApi(`GET /cases/${provider.caseFile.id}/appointments`);
  expect(items).toMatchObject([{ documented: true }, { documented: true }]);
});
