// The Jest tests rely on the fake API. These scenarios hold it to the real server's behaviour.
import { randomUUID } from 'node:crypto';
import { NIL as NIL_UUID } from 'uuid';

import { putAppointment } from '@/data/services/appointments';
import { deleteEntry, fetchEntryPage, putEntry } from '@/data/services/entries';
import { fetchSnapshot, postOfflineView } from '@/data/services/sync';
import { getCurrentDate } from '@/domain/calendar';

import { createFakeBackend, createRealBackend } from './support/contractBackends';
import { expect, test } from './support/fixtures';

const BACKEND_FACTORIES = { 'fake API': createFakeBackend, 'real server': createRealBackend };

for (const [backendName, createBackend] of Object.entries(BACKEND_FACTORIES)) {
  test.describe(backendName, () => {
    // One worker process runs all scenarios, so that they share one organisation.
    test.describe.configure({ mode: 'default' });
    let backend, caseId, colleague, entryId, worker;

    test.beforeAll(async () => {
      backend = await createBackend();
    });

    test.beforeEach(async () => {
      worker = await backend.createWorker();
      colleague = await backend.createWorker();
      caseId = await backend.createCase([worker.id, colleague.id]);
      entryId = randomUUID();
    });

    function saveEntry(fields = {}, api = worker.api) {
      return putEntry(api, entryId, {
        caseId,
        confidential: false,
        date: '2024-03-11',
        durationMinutes: 60,
        startTime: '16:00',
        text: 'Home visit',
        version: 0,
        ...fields,
      });
    }

    function planAppointment(fields = {}) {
      return putAppointment(worker.api, randomUUID(), {
        caseId,
        end: '2024-03-11T16:00:00Z',
        start: '2024-03-11T15:00:00Z',
        workerId: worker.id,
        ...fields,
      });
    }

    async function listEntries(api = worker.api) {
      const { items } = await fetchEntryPage(api, caseId, { cursor: null });
      return items;
    }

    test('a repeated save yields one entry', async () => {
      const entry = await saveEntry();

      expect(await saveEntry()).toEqual(entry);
      expect(await listEntries()).toMatchObject([{ id: entryId, version: 1, workerId: worker.id }]);
    });

    test('a repeated save returns the newer version that someone else wrote', async () => {
      await saveEntry();
      await saveEntry({ text: 'Theirs', version: 1 }, backend.managerApi);

      expect(await saveEntry()).toMatchObject({ text: 'Theirs', version: 2 });
    });

    test('an edit or deletion of an outdated version conflicts', async () => {
      await saveEntry();
      const current = await saveEntry({ text: 'Theirs', version: 1 }, backend.managerApi);

      await expect(saveEntry({ text: 'Mine', version: 1 })).rejects.toMatchObject({
        current,
        status: 409,
      });
      await expect(deleteEntry(worker.api, entryId, 1)).rejects.toMatchObject({
        current,
        status: 409,
      });
    });

    test('a repeated deletion succeeds', async () => {
      await saveEntry();
      await deleteEntry(worker.api, entryId, 1);

      expect(await deleteEntry(worker.api, entryId, 1)).toMatchObject({
        deleted: true,
        version: 2,
      });
      expect(await listEntries()).toEqual([]);
    });

    test('an edit of a deleted entry conflicts, and restores it once rebased', async () => {
      await saveEntry();
      const current = await deleteEntry(backend.managerApi, entryId, 1);

      await expect(saveEntry({ version: 1 })).rejects.toMatchObject({ current, status: 409 });
      expect(await saveEntry({ version: 2 })).toMatchObject({ deleted: false, version: 3 });
    });

    test('a locked entry accepts a replay and refuses an edit', async () => {
      await backend.invoiceEntry(await saveEntry());

      expect(await saveEntry()).toMatchObject({ lockReason: 'invoiced' });
      await expect(saveEntry({ version: 1 })).rejects.toMatchObject({
        code: 'entry_locked',
        status: 422,
      });
    });

    test("a colleague's edit is refused", async () => {
      await saveEntry();

      await expect(saveEntry({ version: 1 }, colleague.api)).rejects.toMatchObject({
        code: 'no_access',
        status: 403,
      });
    });

    test('a confidential entry is listed for the manager and not for a colleague', async () => {
      await saveEntry({ confidential: true });

      expect(await listEntries(backend.managerApi)).toHaveLength(1);
      expect(await listEntries(colleague.api)).toEqual([]);
    });

    test('the snapshot has a recent entry as it was saved', async () => {
      const entry = await saveEntry({ date: getCurrentDate(), lat: 51.5, lng: 7.46 });

      expect(await fetchSnapshot(worker.api)).toMatchObject({ entries: [entry] });
    });

    test('a future date is refused', async () => {
      await expect(saveEntry({ date: '2098-01-01' })).rejects.toMatchObject({
        code: 'future_date',
        status: 422,
      });
    });

    test('an unknown appointment is refused', async () => {
      await expect(saveEntry({ appointmentId: randomUUID() })).rejects.toMatchObject({
        code: 'invalid_reference',
        status: 422,
      });
    });

    test('a closed case refuses new entries and appointments', async () => {
      await backend.closeCase(caseId);

      await expect(saveEntry()).rejects.toMatchObject({ code: 'case_closed', status: 422 });
      await expect(planAppointment()).rejects.toMatchObject({ code: 'case_closed', status: 422 });
    });

    test('an archived case leaves the snapshot and refuses entries', async () => {
      await backend.archiveCase(caseId);

      expect(await fetchSnapshot(worker.api)).toMatchObject({ cases: [] });
      await expect(saveEntry()).rejects.toMatchObject({ code: 'no_access', status: 403 });
      await expect(saveEntry({}, backend.managerApi)).rejects.toMatchObject({
        code: 'case_archived',
        status: 422,
      });
    });

    test('a repeated save on an archived case returns only what it stored', async () => {
      const entry = await saveEntry();
      await saveEntry({ text: 'Theirs', version: 1 }, backend.managerApi);
      await backend.archiveCase(caseId);

      expect(await saveEntry()).toEqual(entry);
    });

    test('a repeated deletion on an archived case returns a tombstone', async () => {
      await saveEntry();
      await deleteEntry(worker.api, entryId, 1);
      await backend.archiveCase(caseId);

      expect(await deleteEntry(worker.api, entryId, 1)).toMatchObject({
        caseId: NIL_UUID,
        deleted: true,
        id: entryId,
        text: '',
        version: 2,
      });
    });

    test('an offline view is acknowledged after access was lost', async () => {
      await backend.archiveCase(caseId);

      await expect(
        postOfflineView(worker.api, caseId, { at: '2024-03-11T15:00:00Z', id: randomUUID() }),
      ).resolves.toBeUndefined();
    });

    test('a worker cannot plan for a colleague', async () => {
      await expect(planAppointment({ workerId: colleague.id })).rejects.toMatchObject({
        status: 403,
      });
    });

    test('a deactivated user gets 401', async () => {
      await backend.deactivateUser(worker.id);

      await expect(saveEntry()).rejects.toMatchObject({ status: 401 });
    });
  });
}
