import { NIL as NIL_UUID } from 'uuid';

import type { Snapshot } from '@/domain/types';

import { calculateMonthUsage } from '@/domain/caseHours';
import { buildCase, buildEntry, CASE_ID } from '@test/factories';
import { startHeadlessApp } from '@test/headlessApp';

import { mergeEntries } from '../merge';

it('counts an entry that runs past the end of March entirely in March', () => {
  const snapshot = {
    appointments: [],
    cases: [buildCase()],
    entries: [],
    entriesFrom: '2027-03-01',
  } as Snapshot;
  const entry = buildEntry({ date: '2027-03-31', durationMinutes: 90, startTime: '23:30' });

  const [caseFile] = mergeEntries(snapshot, [entry]).cases;

  expect(calculateMonthUsage(caseFile, '2027-03-31').usedMinutes).toBe(90);
  expect(calculateMonthUsage(caseFile, '2027-04-01').usedMinutes).toBe(0);
});

it('subtracts the cached duration for a tombstone, which has no case and no duration', () => {
  const entry = buildEntry({ date: '2027-01-11', durationMinutes: 45 });
  const snapshot = {
    appointments: [],
    cases: [buildCase({ usedMinutesByMonth: { '2027-01': 75 } })],
    entries: [entry],
  } as Snapshot;
  const tombstone = { ...entry, caseId: NIL_UUID, deleted: true, durationMinutes: 0, version: 2 };

  const [caseFile] = mergeEntries(snapshot, [tombstone]).cases;

  expect(caseFile.usedMinutesByMonth).toEqual({ '2027-01': 30 });
});

describe('used minutes with queued items', () => {
  it('count a new entry once after it was edited', async () => {
    const app = await startHeadlessApp();

    app.editEntry(app.saveEntry({ durationMinutes: 45 }), { durationMinutes: 60 });

    expect(app.getWorkingSet().casesById.get(CASE_ID).usedMinutesByMonth).toEqual({
      '2027-01': 60,
    });
  });

  it('do not count an edited entry from outside the snapshot twice', async () => {
    const entry = buildEntry({ date: '2026-10-05', durationMinutes: 45 });
    const app = await startHeadlessApp({ entries: [entry] });

    app.editEntry(entry, { text: 'Edited' });

    expect(app.getWorkingSet().casesById.get(CASE_ID).usedMinutesByMonth).toEqual({
      '2026-10': 45,
    });
  });
});
