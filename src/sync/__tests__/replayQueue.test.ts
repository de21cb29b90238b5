import { buildAppointment, buildEntry, OTHER_WORKER, WORKER } from '@test/factories';
import { Refusal } from '@test/fakeApi/request';
import { advanceClock, startHeadlessApp } from '@test/headlessApp';

import { enqueueAppointments } from '../appointmentBatch';
import { clockEventHandler } from '../operations/clockEvent';

function listServerTexts({ api }) {
  return api.database.revisions.map(({ text }) => text);
}

function failRequests({ api }, requestLinePrefix, fault, requestCount) {
  for (let index = 0; index < requestCount; index += 1) {
    api.failNextRequest(requestLinePrefix, fault);
  }
}

describe('an acknowledgement', () => {
  it('writes the cache to disk before it removes the item', async () => {
    const app = await startHeadlessApp();
    app.saveEntry({ text: 'Home visit' });
    let cacheAtRemoval;
    app.session.outbox.subscribe(
      () => (cacheAtRemoval = app.phone.encryptedStorage.dumpStores('cache')),
    );

    await advanceClock();

    expect(app.getUnsentChanges()).toEqual([]);
    expect(cacheAtRemoval).toContain('Home visit');
  });

  it('is not overwritten by a read that started before it', async () => {
    const app = await startHeadlessApp();
    const { data: staleSnapshot } = await app.session.api.get('/sync/snapshot');
    app.api.setRoute(
      'GET /sync/snapshot',
      () => new Promise((resolve) => setTimeout(resolve, 1000, staleSnapshot)),
    );
    void app.session.syncNow();
    await advanceClock(500);

    app.saveEntry({ text: 'Home visit' });
    await advanceClock(600);

    expect(app.getWorkingSet().entries).toMatchObject([{ text: 'Home visit' }]);
  });

  it('requires the expected body', async () => {
    const app = await startHeadlessApp();
    app.api.setRoute('PUT /entries/{id}', () => ({ status: 'ok' }));

    app.saveEntry();
    await advanceClock();

    expect(app.getUnsentChanges()).toMatchObject([{ state: 'pending' }]);
  });
});

describe('a transient error', () => {
  it.each(['timeout', 'captivePortal', 408, 429, 500, 502, 503])(
    'retries in order after %s',
    async (fault) => {
      const app = await startHeadlessApp();
      app.api.failNextRequest('PUT /entries', fault);
      app.saveEntry({ text: 'First' });
      app.saveEntry({ text: 'Second' });
      await advanceClock(999);
      expect(listServerTexts(app)).toEqual([]);

      await advanceClock(1);

      expect(listServerTexts(app)).toEqual(['First', 'Second']);
    },
  );

  it('yields one entry and no conflict if the response was lost', async () => {
    const app = await startHeadlessApp();
    app.api.failNextRequest('PUT /entries', 'lostResponse');

    app.saveEntry({ text: 'Home visit' });
    await advanceClock(1000);

    expect(listServerTexts(app)).toEqual(['Home visit']);
    expect(app.getUnsentChanges()).toEqual([]);
  });

  it('backs off from 1 s to 60 s and has no retry limit', async () => {
    const app = await startHeadlessApp();
    const requestTimes = [];
    app.api.setRoute('PUT /entries/{id}', () => {
      requestTimes.push(Date.now());
      throw new Refusal(503, 'unavailable');
    });

    app.saveEntry();
    await advanceClock(3_600_000);

    const delaySeconds = requestTimes
      .slice(1)
      .map((time, index) => (time - requestTimes[index]) / 1000);
    expect(delaySeconds).toEqual([1, 2, 4, 8, 16, 32, ...Array.from({ length: 58 }, () => 60)]);
  });

  it('lets only independent items pass after five 500 responses', async () => {
    const app = await startHeadlessApp();
    const entry = app.saveEntry({ text: 'Crashes the server' });
    app.editEntry(entry, { text: 'Dependent' });
    app.saveEntry({ text: 'Independent' });
    failRequests(app, `PUT /entries/${entry.id}`, 500, 20);
    await advanceClock(14_999);
    expect(listServerTexts(app)).toEqual([]);

    await advanceClock(1);

    expect(listServerTexts(app)).toEqual(['Independent']);
  });

  it('lets independent items pass an item whose handler keeps throwing', async () => {
    const app = await startHeadlessApp();
    const sendSpy = jest
      .spyOn(clockEventHandler, 'send')
      .mockRejectedValue(new TypeError('defect'));
    app.session.outbox.enqueue({ kind: 'clockEvent' });
    app.saveEntry({ text: 'Independent' });

    await advanceClock(15_000);
    sendSpy.mockRestore();

    expect(listServerTexts(app)).toEqual(['Independent']);
    expect(app.getUnsentChanges()).toMatchObject([
      { operation: { kind: 'clockEvent' }, state: 'pending' },
    ]);
  });
});

describe('a refusal', () => {
  it('keeps both versions after a 409', async () => {
    const entry = buildEntry();
    const app = await startHeadlessApp({ entries: [entry] });
    app.api.editEntry(entry.id, { text: 'Theirs' });

    app.editEntry(entry, { text: 'Mine' });
    await advanceClock();
    await app.restartProcess();

    expect(app.getUnsentChanges()).toMatchObject([
      {
        operation: { entry: { text: 'Mine' } },
        serverEntry: { text: 'Theirs' },
        state: 'conflict',
      },
    ]);
  });

  it('fails an item after a 409 without a server version', async () => {
    const app = await startHeadlessApp();
    app.api.failNextRequest('PUT /entries', 409);

    app.saveEntry();
    await advanceClock();

    expect(app.getUnsentChanges()).toMatchObject([{ state: 'failed' }]);
  });

  it('syncs two of three entries and keeps the text of the one that gets 403', async () => {
    const app = await startHeadlessApp();
    app.saveEntry({ text: 'First' });
    app.api.failNextRequest(`PUT /entries/${app.saveEntry({ text: 'Second' }).id}`, 403);
    app.saveEntry({ text: 'Third' });

    await advanceClock(120_000);

    expect(listServerTexts(app)).toEqual(['First', 'Third']);
    expect(app.getUnsentChanges()).toMatchObject([
      { errorCode: 'no_access', operation: { entry: { text: 'Second' } }, state: 'failed' },
    ]);
  });

  it('blocks the later edits of the same entry', async () => {
    const app = await startHeadlessApp();
    app.api.failNextRequest('PUT /entries', 422);

    app.editEntry(app.saveEntry(), { text: 'Edited' });
    await advanceClock();

    expect(listServerTexts(app)).toEqual([]);
    expect(app.getUnsentChanges()).toMatchObject([
      { operation: { entry: { text: 'Edited' } }, state: 'failed' },
    ]);
  });

  it('is superseded by a later change to the same appointment', async () => {
    const app = await startHeadlessApp();
    const appointment = buildAppointment();
    app.api.failNextRequest('PUT /appointments', 422);
    enqueueAppointments(app.session.outbox, [appointment]);
    await advanceClock();

    enqueueAppointments(app.session.outbox, [{ ...appointment, place: 'School' }]);
    await advanceClock();

    expect(app.api.database.appointments.get(appointment.id).place).toBe('School');
    expect(app.getUnsentChanges()).toEqual([]);
  });

  it('is ignored if it arrives after its session has closed', async () => {
    const app = await startHeadlessApp();
    app.api.setRoute(
      'PUT /entries/{id}',
      () => new Promise((_, reject) => setTimeout(reject, 1000, new Refusal(403, 'no_access'))),
    );
    app.saveEntry();
    await advanceClock();

    await app.controller.signOut('manual');
    await advanceClock(1000);

    expect(app.phone.encryptedStorage.dumpStores('outbox')).toContain('"state":"pending"');
  });
});

describe('the session', () => {
  it('ends on a 401 and keeps the outbox for the next sign-in', async () => {
    const app = await startHeadlessApp();
    app.api.revokeSessions();
    app.saveEntry({ text: 'Home visit' });
    await advanceClock();
    expect(app.session).toBeUndefined();

    await app.signIn(WORKER);

    expect(listServerTexts(app)).toEqual(['Home visit']);
  });

  it('sends nothing while the app is locked', async () => {
    const app = await startHeadlessApp();
    app.saveEntry({ text: 'Home visit' });
    app.phone.setAppStatus('background');
    await advanceClock(60_000);
    expect(listServerTexts(app)).toEqual([]);

    app.phone.setAppStatus('active');
    await advanceClock();

    expect(listServerTexts(app)).toEqual(['Home visit']);
  });

  it('neither shows nor sends an entry that another user queued on the phone', async () => {
    const app = await startHeadlessApp();
    app.saveEntry();
    await app.signIn(OTHER_WORKER);
    await advanceClock(60_000);
    expect(app.getWorkingSet().entries).toEqual([]);
    expect(listServerTexts(app)).toEqual([]);

    await app.signIn(WORKER);

    expect(app.api.database.revisions).toMatchObject([{ workerId: WORKER.id }]);
  });

  it('keeps a queued entry when another user saves one on the phone', async () => {
    const app = await startHeadlessApp();
    app.saveEntry({ text: 'First user' });
    await app.signIn(OTHER_WORKER);
    app.saveEntry({ text: 'Second user', workerId: OTHER_WORKER.id });
    await advanceClock();

    await app.signIn(WORKER);

    expect(listServerTexts(app)).toEqual(['Second user', 'First user']);
  });
});

describe('an entry that a queued edit makes confidential', () => {
  it('never reaches the server as a readable version', async () => {
    const app = await startHeadlessApp();

    app.editEntry(app.saveEntry({ confidential: false }), { confidential: true });
    await advanceClock();

    expect(app.api.database.revisions).toMatchObject([
      { confidential: true },
      { confidential: true },
    ]);
  });

  it('causes no conflict if the response to its readable version was lost', async () => {
    const app = await startHeadlessApp();
    app.api.failNextRequest('PUT /entries', 'lostResponse');
    const entry = app.saveEntry({ confidential: false });
    await advanceClock();

    app.editEntry(entry, { confidential: true });
    await advanceClock();

    expect(app.api.database.entries.get(entry.id)).toMatchObject({
      confidential: true,
      version: 2,
    });
  });
});
