import { buildApprovalPeriod, buildCase } from '@test/factories';

import {
  addEarlierUsage,
  calculateMonthUsage,
  calculateUsageUntil,
  findApprovalWarning,
} from '../caseHours';

const TODAY = '2027-01-14';

it.each([
  [1079, 'normal'],
  [1080, 'warning'],
  [1199, 'warning'],
  [1200, 'exhausted'],
])('rates %i of 1200 minutes as %s', (usedMinutes, expectedLevel) => {
  const caseFile = buildCase({ usedMinutesByMonth: { '2027-01': usedMinutes } });

  expect(calculateMonthUsage(caseFile, TODAY).level).toBe(expectedLevel);
});

it('compares a past month with the period that covered its last day', () => {
  const caseFile = buildCase({
    approvalPeriods: [
      buildApprovalPeriod({ endDate: '2026-11-15' }),
      buildApprovalPeriod({ grantedMinutesPerMonth: 600, startDate: '2026-11-16' }),
    ],
    usedMinutesByMonth: { '2026-11': 300 },
  });

  expect(calculateUsageUntil(caseFile, '2026-11', TODAY).percent).toBe(50);
});

it('keeps unsent minutes when it adds earlier months', () => {
  const workingCase = buildCase({ usedMinutesByMonth: { '2027-01': 105 } });
  const fetchedCase = buildCase({ usedMinutesByMonth: { '2026-11': 300, '2027-01': 60 } });

  expect(addEarlierUsage(workingCase, fetchedCase).usedMinutesByMonth).toEqual({
    '2026-11': 300,
    '2027-01': 105,
  });
});

it.each([
  ['an end in six weeks', ['2026-07-01/2027-02-25'], { date: '2027-02-25', kind: 'ending' }],
  ['an end in six weeks and a day', ['2026-07-01/2027-02-26'], undefined],
  ['a seamless follow-up', ['2026-07-01/2027-01-31', '2027-02-01/2027-12-31'], undefined],
  [
    'a follow-up after a gap',
    ['2026-07-01/2027-01-31', '2027-02-02/2027-12-31'],
    { date: '2027-01-31', kind: 'ending' },
  ],
  ['only a past period', ['2026-07-01/2027-01-13'], { date: '2027-01-13', kind: 'ended' }],
  ['only a future period', ['2027-01-15/2027-12-31'], { date: '2027-01-15', kind: 'upcoming' }],
  ['no period', [], { kind: 'missing' }],
])('finds the approval warning for %s', (_, dateRanges, expectedWarning) => {
  const approvalPeriods = dateRanges.map((dateRange) => {
    const [startDate, endDate] = dateRange.split('/');
    return buildApprovalPeriod({ endDate, startDate });
  });

  expect(findApprovalWarning(buildCase({ approvalPeriods }), TODAY)).toEqual(expectedWarning);
});
