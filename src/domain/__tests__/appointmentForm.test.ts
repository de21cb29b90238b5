import { ADMIN, buildAppointment, buildCase, MANAGER, OTHER_WORKER, WORKER } from '@test/factories';

import {
  appointmentFormSchema,
  extractAppointmentValues,
  listOccurrenceDates,
  selectEligibleWorkers,
  suggestStartTime,
} from '../appointmentForm';
import { buildTimeSpan } from '../appointments';

function getSeriesError(date: string, repeatUntil: string) {
  const values = { ...extractAppointmentValues(buildAppointment()), date, repeatUntil };
  return appointmentFormSchema.safeParse(values).error?.issues[0].message;
}

it('keeps a weekly 15:00 start on both sides of the clock change', () => {
  const dates = listOccurrenceDates({ date: '2027-03-23', repeatUntil: '2027-03-30' });

  const starts = dates.map(
    (date) => buildTimeSpan({ date, durationMinutes: 60, startTime: '15:00' }).start,
  );

  expect(starts).toEqual(['2027-03-23T14:00:00.000Z', '2027-03-30T13:00:00.000Z']);
});

it('ends a series on the last matching weekday before repeatUntil', () => {
  expect(listOccurrenceDates({ date: '2027-01-14', repeatUntil: '2027-01-27' })).toEqual([
    '2027-01-14',
    '2027-01-21',
  ]);
});

it.each([
  ['2027-01-03', 'series_ends_before_start'],
  ['2027-01-04', undefined],
  ['2028-01-02', undefined],
  ['2028-01-03', 'series_too_long:52'],
])('validates a series from 2027-01-04 until %s with error %s', (repeatUntil, expectedError) => {
  expect(getSeriesError('2027-01-04', repeatUntil)).toBe(expectedError);
});

it.each([
  ['2027-01-14T12:12:00Z', '14:00'],
  ['2027-01-14T22:30:00Z', '23:00'],
  ['2027-01-13T12:12:00Z', '09:00'],
])('suggests a start on 14 January at %s of %s', (now, expectedTime) => {
  expect(suggestStartTime('2027-01-14', now)).toBe(expectedTime);
});

it('excludes unassigned workers and deactivated members from the eligible workers', () => {
  const members = [WORKER, OTHER_WORKER, MANAGER, { ...ADMIN, active: false }];

  expect(selectEligibleWorkers(members, buildCase({ assignedWorkerIds: [WORKER.id] }))).toEqual([
    WORKER,
    MANAGER,
  ]);
});
