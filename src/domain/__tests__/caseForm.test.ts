import { buildNextPeriod, caseFormSchema } from '../caseForm';

const PERIOD = {
  endDate: '2027-06-30',
  grantedMinutesPerMonth: '19,5',
  rateCents: '62,50 €',
  startDate: '2027-01-01',
};

function parseForm(fields = {}) {
  return caseFormSchema.safeParse({
    approvalPeriods: [PERIOD],
    assignedWorkerIds: [],
    caseLeadId: 'worker',
    clientRef: 'N-1',
    goals: [],
    helpType: 'sgb8_31',
    name: 'Familie Nowak',
    welfareOfficeId: 'office',
    ...fields,
  });
}

it('converts typed hours and rates', () => {
  expect(parseForm().data.approvalPeriods).toMatchObject([
    { grantedMinutesPerMonth: 1170, rateCents: 6250 },
  ]);
});

it('drops blank goal lines', () => {
  expect(parseForm({ goals: [{ text: ' ' }, { text: ' School ' }] }).data.goals).toEqual([
    { text: 'School' },
  ]);
});

it.each([
  ['period_reversed', [{ ...PERIOD, endDate: '2026-12-31' }]],
  ['periods_overlap', [PERIOD, { ...PERIOD, endDate: '2027-12-31', startDate: '2027-06-30' }]],
  ['granted_hours_range:744', [{ ...PERIOD, grantedMinutesPerMonth: '0' }]],
  ['hours_invalid', [{ ...PERIOD, grantedMinutesPerMonth: '' }]],
  ['period_rate_range:1000', [{ ...PERIOD, rateCents: '1000,01' }]],
  ['period_rate_too_low:1', [{ ...PERIOD, rateCents: '0' }]],
  ['period_rate_too_low:1', [{ ...PERIOD, rateCents: '0,99' }]],
  ['required', [{ ...PERIOD, endDate: '' }]],
])('reports %s for approval periods', (expectedCode, approvalPeriods) => {
  expect(parseForm({ approvalPeriods }).error.issues).toMatchObject([{ message: expectedCode }]);
});

it('refuses two wordings of one goal', () => {
  const goals = [
    { id: 'goal', text: 'School' },
    { id: 'goal', text: 'School daily' },
  ];

  expect(parseForm({ goals }).error.issues).toMatchObject([{ message: 'goal_repeated' }]);
});

it('starts a follow-up period on the next day with the same terms', () => {
  expect(buildNextPeriod(PERIOD)).toEqual({ ...PERIOD, endDate: '', startDate: '2027-07-01' });
});
