import { startHeadlessApp } from '@test/headlessApp';

it('cancels the clock reminders when a locked app signs out', async () => {
  const app = await startHeadlessApp();
  await app.phone.notifier.schedule({
    body: '',
    id: 'break',
    timestampMs: Date.now() + 1000,
    title: '',
  });
  app.phone.unlockResult = 'cancelled';
  await app.restartProcess();

  await app.controller.signOut('manual');

  expect(app.phone.notifier.scheduledNotifications.size).toBe(0);
});
