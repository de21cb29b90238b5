import { buildCorrectionDraft } from '@/domain/entryRecovery';
import { buildEntry, NOW } from '@test/factories';
import { advanceClock, startHeadlessApp } from '@test/headlessApp';

import { discardChange, keepLocalVersion } from '../resolution';

/** Creates a conflict and a draft that continues its local version. */
async function createConflictWithDraft() {
  const entry = buildEntry();
  const app = await startHeadlessApp({ entries: [entry] });
  app.api.editEntry(entry.id, { text: 'Theirs' });
  app.session.drafts.set(entry.id, buildCorrectionDraft(app.editEntry(entry, { text: 'Mine' })));
  await advanceClock();

  async function saveDraft() {
    app.saveEntry({
      ...entry,
      text: 'Draft',
      version: app.session.drafts.get(entry.id).baseVersion + 1,
    });
    await advanceClock();
  }
  return { app, change: app.getUnsentChanges()[0], saveDraft };
}

it('does not let a draft of a discarded version overwrite the server version', async () => {
  const { app, change, saveDraft } = await createConflictWithDraft();
  discardChange(app.session, change, app.phone.device);

  await saveDraft();

  expect(app.getUnsentChanges()).toMatchObject([
    { serverEntry: { text: 'Theirs' }, state: 'conflict' },
  ]);
});

it('sends a draft of the kept version without another conflict', async () => {
  const { app, change, saveDraft } = await createConflictWithDraft();
  keepLocalVersion(app.session, change);

  await saveDraft();

  expect(app.api.database.revisions.at(-1)).toMatchObject({ text: 'Draft', version: 4 });
});

it('keeps the conflict if the disk is full', async () => {
  const { app, change } = await createConflictWithDraft();
  app.phone.encryptedStorage.isDiskFull = true;

  expect(() => keepLocalVersion(app.session, change)).toThrow('disk is full');

  expect(app.getUnsentChanges()).toEqual([change]);
});

it('discards the rest of a work session with its refused clock-in', async () => {
  const app = await startHeadlessApp();
  app.api.failNextRequest('POST /clock-events', 422);
  for (const type of ['in', 'out']) {
    app.session.outbox.enqueue({
      event: { at: NOW, id: type, type },
      kind: 'clockEvent',
      workSessionId: 'in',
    });
  }
  await advanceClock();

  discardChange(app.session, app.getUnsentChanges()[0], app.phone.device);

  expect(app.getUnsentChanges()).toEqual([]);
});

it('holds a queued file back when the edit that made its entry confidential is discarded', async () => {
  const entry = buildEntry();
  const app = await startHeadlessApp({ entries: [entry] });
  app.api.editEntry(entry.id, { text: 'Theirs' });
  app.editEntry(entry, { confidential: true });
  app.session.outbox.enqueue({
    caseId: entry.caseId,
    entryId: entry.id,
    id: 'photo',
    kind: 'attachment',
  });
  await advanceClock();

  discardChange(app.session, app.getUnsentChanges()[0], app.phone.device);
  await advanceClock();

  expect(app.getUnsentChanges()).toMatchObject([{ errorCode: 'file_unconfirmed' }]);
});
