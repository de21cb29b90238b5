import { queryKeys } from '@/data/queryKeys';
import { buildCase, buildEntry, CASE_ID, MANAGER, OTHER_WORKER, WORKER } from '@test/factories';
import { advanceClock, startHeadlessApp } from '@test/headlessApp';

import { buildAttachmentListKey } from '../attachmentCache';

const TEXT = 'Sensitive observation';
const DATE_IN_SNAPSHOT = '2027-01-11';
const DATE_BEFORE_SNAPSHOT = '2026-10-05';

async function viewCase(app) {
  const unsubscribe = app.observeEntryPages(CASE_ID);
  await advanceClock();
  unsubscribe();
}

function dumpCache({ phone }) {
  return phone.encryptedStorage.dumpStores('cache');
}

describe.each([DATE_IN_SNAPSHOT, DATE_BEFORE_SNAPSHOT])('a cached entry dated %s', (date) => {
  it.each([{ confidential: true }, { deleted: true }, { caseId: 'foreign-case' }])(
    'leaves the phone at the next sync after the change %j',
    async (changes) => {
      const entry = buildEntry({ date, text: TEXT, workerId: OTHER_WORKER.id });
      const cases = [buildCase(), buildCase({ assignedWorkerIds: [], id: 'foreign-case' })];
      const app = await startHeadlessApp({ cases, entries: [entry] });
      await viewCase(app);
      app.session.queryClient.setQueryData(queryKeys.case(CASE_ID, 'entryHistory', entry.id), {
        current: entry,
      });
      app.session.queryClient.setQueryData(buildAttachmentListKey(CASE_ID), {
        pages: [{ items: [{ caption: TEXT, entryId: entry.id }] }],
      });
      app.api.editEntry(entry.id, changes);

      await app.session.syncNow();

      expect(dumpCache(app)).not.toContain(TEXT);
    },
  );

  it.each([{ deleted: true }, { caseId: 'second-case' }])(
    'leaves the pages of its case once the own change %j is acknowledged',
    async (changes) => {
      const entry = buildEntry({ date });
      const app = await startHeadlessApp({
        cases: [buildCase(), buildCase({ id: 'second-case' })],
        entries: [entry],
      });
      await viewCase(app);
      app.api.failNextRequest('GET /sync/snapshot', 'timeout');

      app.editEntry(entry, changes);
      await advanceClock();

      const { pages } = app.session.queryClient.getQueryData(
        queryKeys.case(CASE_ID, 'entries', 'all'),
      );
      expect(pages).toMatchObject([{ items: [] }]);
    },
  );
});

it.each([
  ['an entry becomes confidential', (api) => api.editEntry('entry', { confidential: true })],
  ['the case lead changes', (api) => api.editCase({ caseLeadId: OTHER_WORKER.id })],
])('removes the cached service record rows of a case when %s', async (_, changeServerData) => {
  const entry = buildEntry({ id: 'entry', workerId: OTHER_WORKER.id });
  const app = await startHeadlessApp({ entries: [entry] });
  app.session.queryClient.setQueryData(queryKeys.case(CASE_ID, 'serviceRecords', '2027-01'), {
    unsignedRows: [{ entryId: entry.id, text: TEXT }],
  });
  changeServerData(app.api);

  await app.session.syncNow();

  expect(dumpCache(app)).not.toContain(TEXT);
});

it('keeps pages whose entries the snapshot confirms', async () => {
  const app = await startHeadlessApp({ entries: [buildEntry({ date: DATE_IN_SNAPSHOT })] });
  await viewCase(app);

  await app.session.syncNow();

  expect(
    app.session.queryClient.getQueryData(queryKeys.case(CASE_ID, 'entries', 'all')),
  ).toBeDefined();
});

it('removes a lost case that was cached before a restart', async () => {
  const app = await startHeadlessApp({ entries: [buildEntry({ text: TEXT })] });
  await viewCase(app);
  app.api.editCase({ assignedWorkerIds: [] });

  await app.restartProcess();

  expect(dumpCache(app)).not.toContain(CASE_ID);
});

it('removes a lost case that no snapshot has listed', async () => {
  const app = await startHeadlessApp({ cases: [] });
  app.session.queryClient.setQueryData(queryKeys.case(CASE_ID), buildCase());

  await app.session.syncNow();

  expect(dumpCache(app)).not.toContain(CASE_ID);
});

it('keeps only the own version of a conflict in a lost case', async () => {
  const entry = buildEntry();
  const app = await startHeadlessApp({ entries: [entry] });
  app.api.editEntry(entry.id, { text: TEXT });
  app.editEntry(entry, { text: 'Mine' });
  await advanceClock();
  app.api.editCase({ assignedWorkerIds: [] });

  await app.session.syncNow();

  expect(app.phone.encryptedStorage.dumpStores('')).not.toContain(TEXT);
  expect(app.getUnsentChanges()).toMatchObject([
    { operation: { entry: { text: 'Mine' } }, state: 'failed' },
  ]);
});

it('removes what only managers see after a demotion', async () => {
  const app = await startHeadlessApp({}, MANAGER);
  app.session.queryClient.setQueryData(queryKeys.billing('2027-01'), { note: TEXT });
  app.api.database.members.get(MANAGER.id).role = 'worker';

  await app.session.syncNow();

  expect(dumpCache(app)).not.toContain(TEXT);
});

it('signs a deactivated user out and erases the cache at the next sync', async () => {
  const app = await startHeadlessApp();
  app.api.database.members.get(WORKER.id).active = false;

  void app.session.syncNow();
  await advanceClock();

  expect(app.phone.secret).toBeUndefined();
  expect(dumpCache(app)).toBe('');
});
