import { buildEntry, CASE_ID } from '@test/factories';

import { selectBlockingEntries } from '../serviceRecords';

const JANUARY = { caseId: CASE_ID, month: '2027-01' };

it('ignores queued entries of other months and cases', () => {
  const entries = [buildEntry({ date: '2026-12-31' }), buildEntry({ caseId: 'other-case' })];

  expect(selectBlockingEntries(entries, JANUARY, [])).toEqual([]);
});

it('waits for a queued edit that moves an entry out of the month', () => {
  const entry = buildEntry({ date: '2026-12-31' });

  expect(selectBlockingEntries([entry], JANUARY, [{ entryId: entry.id }])).toEqual([entry]);
});
