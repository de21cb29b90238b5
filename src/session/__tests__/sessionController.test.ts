import { WORKER } from '@test/factories';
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

describe('the attemptId of a code exchange', () => {
  async function startWithRequestSpy() {
    const app = await startHeadlessApp();
    const adapter = jest.spyOn(app.phone.device.network, 'httpAdapter');

    function listAttemptIds() {
      return adapter.mock.calls
        .filter(([{ url }]) => url === '/auth/exchange')
        .map(([{ data }]) => JSON.parse(data).attemptId);
    }

    return { app, listAttemptIds };
  }

  it('is repeated after a failed request', async () => {
    const { app, listAttemptIds } = await startWithRequestSpy();
    app.api.failNextRequest('POST /auth/exchange', 'timeout');
    await expect(app.signIn(WORKER)).rejects.toMatchObject({ code: 'unreachable' });

    await app.signIn(WORKER);

    const [firstId, secondId] = listAttemptIds();
    expect(firstId).toEqual(expect.any(String));
    expect(secondId).toBe(firstId);
  });

  it('is not reused after a sign-in', async () => {
    const { app, listAttemptIds } = await startWithRequestSpy();
    await app.signIn(WORKER);

    await app.signIn(WORKER);

    expect(new Set(listAttemptIds()).size).toBe(2);
  });
});
