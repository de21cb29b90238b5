import { NOW } from '@test/factories';
import { advanceClock, startHeadlessApp } from '@test/headlessApp';

const HOUR_MS = 3_600_000;

async function saveEntryOffline() {
  const app = await startHeadlessApp();
  app.phone.setConnected(false);
  app.saveEntry();
  await advanceClock();
  return app;
}

function listNotifications({ phone }) {
  return [...phone.notifier.scheduledNotifications.values()];
}

it('is due four hours after the oldest unsent change and holds no case data', async () => {
  const app = await saveEntryOffline();
  await advanceClock(HOUR_MS);

  app.saveEntry();
  await advanceClock();

  expect(listNotifications(app)).toEqual([
    {
      body: 'Open and unlock Fallnah while you have a connection.',
      id: 'unsent-changes',
      timestampMs: Date.parse(NOW) + 4 * HOUR_MS,
      title: 'Some of your work is not sent yet',
    },
  ]);
});

it('is cancelled once everything is sent', async () => {
  const app = await saveEntryOffline();

  app.phone.setConnected(true);
  await advanceClock();

  expect(listNotifications(app)).toEqual([]);
});

it('is scheduled again if the app locks with an overdue change', async () => {
  const app = await saveEntryOffline();
  await advanceClock(5 * HOUR_MS);

  app.phone.setAppStatus('background');
  await advanceClock();

  expect(listNotifications(app)).toMatchObject([{ timestampMs: Date.parse(NOW) + 8 * HOUR_MS }]);
});
