// storedFormat1.json is what release 1.0 leaves on a phone. Never edit it: migrate the stores instead.
import { entryFormSchema } from '@/domain/entryForm';
import { WORKER } from '@test/factories';
import { advanceClock, HeadlessApp } from '@test/headlessApp';

import storedRecords from './storedFormat1.json';

function openStore({ api, phone }, storeName) {
  return phone.encryptedStorage.openStore(
    `${storeName}.worker.key`,
    api.createCredentials(WORKER).storageKey,
  );
}

async function startWithStoredRecords(prepare = () => undefined) {
  const app = new HeadlessApp();
  for (const [storeName, records] of Object.entries(storedRecords)) {
    for (const [key, record] of Object.entries(records)) {
      openStore(app, storeName).set(key, JSON.stringify(record));
    }
  }
  await app.phone.encryptedFiles.writeFile('attachment', btoa('%PDF-1.7'));
  app.api.setRoute('POST /clock-events', ({ body }) => ({
    clock: { openSession: null, sessions: [], unclosedSessions: [] },
    id: body.id,
  }));
  app.api.setRoute('POST /attachments', () => storedRecords.outbox['item-5'].operation);
  prepare(app);
  await app.startProcess();
  await app.signIn(WORKER);
  await advanceClock();
  return app;
}

it('sends the stored items of every kind in their order', async () => {
  const { api } = await startWithStoredRecords();

  expect(api.requestLines.filter((line) => !/^GET|auth/.test(line))).toEqual([
    'POST /clock-events',
    'PUT /appointments/appointment',
    'POST /cases/00000000-0000-4000-8000-000000000001/views',
    'PUT /entries/new-entry',
    'POST /attachments',
  ]);
});

it('sends every field of a stored entry', async () => {
  const { api } = await startWithStoredRecords();

  expect(api.database.revisions).toEqual([
    { ...storedRecords.outbox['item-4'].operation.entry, updatedAt: expect.any(String) },
  ]);
});

it('keeps the stored failure and conflict', async () => {
  const { session } = await startWithStoredRecords();

  expect(session.outbox.getAll()).toEqual([
    storedRecords.outbox['item-6'],
    storedRecords.outbox['item-7'],
  ]);
});

it('opens the stored draft with values that the editor accepts', async () => {
  const { session } = await startWithStoredRecords();

  const [draft] = session.drafts.getAll();

  expect({ ...draft, values: entryFormSchema.parse(draft.values) }).toEqual(
    storedRecords.drafts['draft-entry'],
  );
});

it('opens the other records if one is corrupt', async () => {
  const { session } = await startWithStoredRecords((app) =>
    openStore(app, 'drafts').set('corrupt', '{"key":'),
  );

  expect(session.drafts.getAll()).toEqual([storedRecords.drafts['draft-entry']]);
});
