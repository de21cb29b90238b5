import type { Snapshot } from '@/domain/types';

import { calculateMonthUsage } from '@/domain/caseHours';
import { buildCase, buildEntry } from '@test/factories';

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
