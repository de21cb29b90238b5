import type { Phone } from './support/phone';

import { expect, test } from './support/fixtures';
import { getBerlinTime, type Provider } from './support/provider';

const VISIT_TEXTS = ['First visit.', 'Second visit.', 'Third visit.'];

async function planVisits(provider: Provider, visitCount: number) {
  for (let index = 0; index < visitCount; index += 1) {
    await provider.planAppointment({
      start: getBerlinTime()
        .startOf('day')
        .plus({ hours: 4 * index }),
    });
  }
}

async function startNextEntry(phone: Phone, text: string) {
  await phone
    .getButton(/Documentation open/)
    .first()
    .click();
  await phone.fillField('What happened?', text);
}

async function documentVisits(phone: Phone, texts: string[]) {
  for (const text of texts) {
    await startNextEntry(phone, text);
    await phone.pressButton('Save entry');
    await phone.getButton(new RegExp(text)).waitFor();
    await phone.pressButton('Back');
  }
}

async function listServerEntries({ admin, caseFile }: Provider) {
  const { items } = await admin.callApi(`GET /cases/${caseFile.id}/entries`);
  return items.reverse();
}

test('a full day offline with a reload loses no entry, draft or case view', async ({
  phone,
  provider,
}) => {
  await planVisits(provider, 4);
  await phone.signIn(provider.worker);
  await phone.setState({ network: 'offline' });
  await documentVisits(phone, VISIT_TEXTS);
  await startNextEntry(phone, 'Half a sentence');
  await phone.getText('Draft saved').waitFor();

  await phone.setState({ unlockResult: 'cancelled' });
  await phone.page.reload();
  await expect(phone.getText('3 items are not sent yet. Unlock to send them.')).toBeVisible();
  await phone.setState({ unlockResult: 'success' });
  await phone.pressButton('Unlock');
  await phone.getButton(/^\d\d:\d\d.*(Documentation open|Draft)/).click();
  await phone.pressButton('Save entry');
  await phone.getButton(/Half a sentence/).waitFor();
  await phone.pressButton('Back');
  await phone.pressButton('4 pending');
  const reconnectedAtMs = Date.now();
  await phone.setState({ network: 'online' });

  await expect(phone.getText('Everything is sent')).toBeVisible();
  expect(await listServerEntries(provider)).toMatchObject(
    [...VISIT_TEXTS, 'Half a sentence'].map((text) => ({ text, version: 1 })),
  );
  const { items: logRows } = await provider.admin.callApi(
    `GET /cases/${provider.caseFile.id}/access-log`,
  );
  expect(logRows.filter(({ at }) => Date.parse(at) < reconnectedAtMs)).toContainEqual(
    expect.objectContaining({ action: 'view', userId: provider.worker.userId }),
  );
});

test('a conflict survives a reload, and "Keep mine" leaves the other version in the history', async ({
  phone,
  provider,
}) => {
  await planVisits(provider, 1);
  await phone.signIn(provider.worker);
  await documentVisits(phone, ['Sorted the letters.']);
  await phone.getButton('All synced').waitFor();
  await phone.setState({ network: 'offline' });
  await phone.openCase();
  await phone.pressButton(/Sorted the letters/);
  await phone.pressButton('Edit');
  await phone.fillField('What happened?', 'Sorted the letters. Called the office.');
  await phone.pressButton('Save entry');
  await phone.getText('Pending').waitFor();
  const [{ appointmentId, id }] = await listServerEntries(provider);
  await provider.createEntry({ appointmentId, text: 'Filed the letters.', version: 1 }, id);

  await phone.setState({ network: 'online' });
  await phone.getText('Conflict').waitFor();
  await phone.page.reload();
  await phone.pressButton('1 needs attention');
  await phone.pressButton('Choose a version');
  await expect(phone.page.getByTestId('difference')).toContainText([
    'Sorted',
    'Called the office.',
    'Filed',
  ]);
  await phone.pressButton('Keep mine');

  await expect(phone.getText('Everything is sent')).toBeVisible();
  expect(await provider.admin.callApi(`GET /entries/${id}/history`)).toMatchObject({
    current: { text: 'Sorted the letters. Called the office.' },
    revisions: [{ text: 'Filed the letters.' }, { text: 'Sorted the letters.' }],
  });
});

test('a server that is killed in the middle of replay gets every entry once after its restart', async ({
  phone,
  provider,
  secondServer,
}) => {
  test.slow();
  await planVisits(provider, 3);
  await secondServer.connectPage(phone.page);
  await phone.signIn(provider.worker);
  await phone.setState({ network: 'offline' });
  await documentVisits(phone, VISIT_TEXTS);
  let requestCount = 0;
  // The server commits the second entry and dies before its response reaches the phone.
  await phone.page.route('**/api/entries/*', async (route) => {
    requestCount += 1;
    if (requestCount !== 2) {
      return route.fallback();
    }
    await secondServer.forwardRequest(route);
    await secondServer.killProcess();
    return route.abort('connectionreset');
  });

  await phone.setState({ network: 'online' });
  await expect.poll(() => requestCount).toBeGreaterThan(2);
  await expect(phone.getButton('2 pending')).toBeVisible();
  await secondServer.startProcess();

  await expect(phone.getButton('All synced')).toBeVisible({ timeout: 60_000 });
  expect(await listServerEntries(provider)).toMatchObject(
    VISIT_TEXTS.map((text) => ({ text, version: 1 })),
  );
});

test('a visit that a manager plans through another server process appears without a refresh', async ({
  phone,
  provider,
  secondServer,
}) => {
  await secondServer.connectPage(phone.page);
  // The snapshot is fetched again once the socket is ready; after that, only a topic triggers it.
  const refetchOnReady = phone.page.waitForResponse(
    (response) => response.url().endsWith('/sync/snapshot') && response.status() === 304,
  );
  await phone.signIn(provider.worker);
  await refetchOnReady;

  await provider.planAppointment();

  await expect(phone.getButton(/Documentation open/)).toBeVisible();
});
