import { expect, test } from './support/fixtures';
import { getBerlinTime, type Provider } from './support/provider';

function createSite({ admin }: Provider) {
  return admin.callApi('POST /sites', { lat: 51.5256, lng: 7.4592, name: 'Büro Nord' });
}

async function fetchWorkerSessions({ admin, worker }: Provider, day = getBerlinTime()) {
  const { days } = await admin.callApi(
    `GET /members/${worker.userId}/time-account?month=${day.toFormat('yyyy-MM')}`,
  );
  return days.flatMap(({ sessions }) => sessions);
}

test('check 9: without location permission only the site QR is offered, and it clocks in', async ({
  phone,
  provider,
}) => {
  const site = await createSite(provider);
  await phone.setState({ location: 'denied' });
  await phone.signIn(provider.worker);
  await phone.openTab('Time');
  await expect(phone.getButton('Scan site QR')).toBeVisible();
  await expect(phone.getButton('Locate once')).toHaveCount(0);

  await phone.pressButton('Scan site QR');
  await phone.scanCode(site.qrToken);

  await expect(phone.getText(/Working since \d\d:\d\d · Büro Nord/)).toBeVisible();
  await expect
    .poll(() => fetchWorkerSessions(provider))
    .toMatchObject([{ end: null, method: 'qr', siteId: site.id }]);
});

test('check 10: clocking in schedules a break notification for 6 hours later', async ({
  phone,
  provider,
}) => {
  await createSite(provider);
  await phone.signIn(provider.worker);
  await phone.openTab('Time');

  await phone.pressButton('Locate once');

  await expect.poll(() => fetchWorkerSessions(provider)).toHaveLength(1);
  const [{ start }] = await fetchWorkerSessions(provider);
  await expect
    .poll(() => phone.page.evaluate(() => JSON.parse(localStorage.getItem('notification/break'))))
    .toMatchObject({ timestampMs: Date.parse(start) + 6 * 3_600_000, title: 'Time for a break' });
});

test('check 10: without notifications a banner appears after 6 hours without a break', async ({
  phone,
  provider,
}) => {
  await createSite(provider);
  await phone.setState({ notifications: 'denied' });
  await phone.page.clock.install();
  await phone.page.reload();
  await phone.signIn(provider.worker);
  await phone.openTab('Time');
  await phone.pressButton('Locate once');
  await expect.poll(() => fetchWorkerSessions(provider)).toHaveLength(1);
  await phone.page.clock.fastForward('05:50:00');
  await expect(phone.getButton(/– now/)).toContainText(/5:5\d h/);
  await expect(phone.getText(/Time for a break/)).toHaveCount(0);

  await phone.page.clock.fastForward('10:00');

  await expect(phone.getText(/Time for a break/).last()).toBeVisible();
});

test('working time added by hand reaches the time account with its break', async ({
  phone,
  provider,
}) => {
  const day = getBerlinTime().minus({ days: 1 });
  await phone.signIn(provider.worker);
  await phone.openTab('Time');
  await phone.pressButton('All days');
  await phone.pressButton('Add working time');
  await phone.pickDateTime('Date', day.toISODate());
  await phone.pickDateTime('Start', '08:05');
  await phone.pickDateTime('End', '12:35');
  await phone.pressButton('Add break');
  await phone.pickDateTime('Break start', '10:00');
  await phone.pickDateTime('Break end', '10:20');
  await phone.fillField('Reason', 'The battery was empty.');

  await phone.pressButton('Save');

  await expect
    .poll(() => fetchWorkerSessions(provider, day))
    .toMatchObject([{ corrected: true, date: day.toISODate(), workedMinutes: 250 }]);
});
