import { buildCase, buildEntry, OTHER_WORKER } from '@test/factories';

import { calculateUsageAfterSave, findOverlappingEntry } from '../entryWarnings';

describe('findOverlappingEntry', () => {
  const saved = buildEntry({ date: '2027-01-11', durationMinutes: 90, startTime: '23:30' });

  it('finds an entry that runs past midnight', () => {
    expect(
      findOverlappingEntry([saved], buildEntry({ date: '2027-01-12', startTime: '00:45' })),
    ).toBe(saved);
  });

  it('ignores an entry that ends at the start time', () => {
    expect(
      findOverlappingEntry([saved], buildEntry({ date: '2027-01-12', startTime: '01:00' })),
    ).toBeUndefined();
  });

  it('ignores the entry of another worker', () => {
    expect(
      findOverlappingEntry([saved], { ...saved, id: 'edited', workerId: OTHER_WORKER.id }),
    ).toBeUndefined();
  });

  it('ignores the saved version of the edited entry', () => {
    expect(findOverlappingEntry([saved], saved)).toBeUndefined();
  });
});

describe('calculateUsageAfterSave', () => {
  const caseFile = buildCase({ usedMinutesByMonth: { '2027-01': 600 } });

  it('replaces the minutes of the saved version', () => {
    const saved = buildEntry({ durationMinutes: 45 });

    expect(
      calculateUsageAfterSave(caseFile, [saved], { ...saved, durationMinutes: 60 }).usedMinutes,
    ).toBe(615);
  });

  it('adds all minutes of an entry that moves in from another month', () => {
    const saved = buildEntry({ date: '2026-12-30', durationMinutes: 45 });

    expect(
      calculateUsageAfterSave(caseFile, [saved], { ...saved, date: '2027-01-02' }).usedMinutes,
    ).toBe(645);
  });
});
