import { z } from 'zod';

import type { Appointment, CaseFile, Member } from './types';

import {
  addDays,
  countDaysBetween,
  countMinutesBetween,
  DAYS_PER_WEEK,
  toLocalDate,
  toLocalTime,
} from './calendar';
import { caseIdSchema, durationSchema, placeSchema, roundDuration } from './entryForm';

const MAX_SERIES_LENGTH = 52;
const DEFAULT_START_TIME = '09:00';

const appointmentFieldsSchema = z.object({
  caseId: caseIdSchema,
  date: z.string(),
  durationMinutes: durationSchema,
  place: placeSchema,
  /** The last possible date of a weekly series; null for a single appointment. */
  repeatUntil: z.string().nullable(),
  startTime: z.string(),
  workerId: z.string(),
});

export type AppointmentFormValues = z.infer<typeof appointmentFieldsSchema>;
type Series = Pick<AppointmentFormValues, 'date' | 'repeatUntil'>;

function countOccurrences({ date, repeatUntil }: Series): number {
  return Math.floor(countDaysBetween(date, repeatUntil ?? date) / DAYS_PER_WEEK) + 1;
}

export const appointmentFormSchema = appointmentFieldsSchema
  .refine((values) => countOccurrences(values) >= 1, {
    error: 'series_ends_before_start',
    path: ['repeatUntil'],
  })
  .refine((values) => countOccurrences(values) <= MAX_SERIES_LENGTH, {
    error: `series_too_long:${MAX_SERIES_LENGTH}`,
    path: ['repeatUntil'],
  });

/** Returns no dates for a series that appointmentFormSchema rejects. */
export function listOccurrenceDates(series: Series): string[] {
  const count = countOccurrences(series);
  return Array.from({ length: count <= MAX_SERIES_LENGTH ? count : 0 }, (_, index) =>
    addDays(series.date, index * DAYS_PER_WEEK),
  );
}

/** Returns the next full hour if date is the current date, at most 23:00. */
export function suggestStartTime(date: string, now: string): string {
  if (date !== toLocalDate(now)) {
    return DEFAULT_START_TIME;
  }
  const hour = Math.min(Number(toLocalTime(now).slice(0, 2)) + 1, 23);
  return `${String(hour).padStart(2, '0')}:00`;
}

export function extractAppointmentValues({
  caseId,
  end,
  place,
  start,
  workerId,
}: Appointment): AppointmentFormValues {
  return {
    caseId,
    date: toLocalDate(start),
    durationMinutes: roundDuration(countMinutesBetween(start, end)),
    place: place ?? '',
    repeatUntil: null,
    startTime: toLocalTime(start),
    workerId,
  };
}

/** Returns the active members who can open caseFile: its own team first, then the other managers. */
export function selectEligibleWorkers(members: Member[], caseFile: CaseFile | undefined): Member[] {
  const teamIds = new Set(caseFile && [caseFile.caseLeadId, ...caseFile.assignedWorkerIds]);
  const activeMembers = members.filter(({ active }) => active);
  return [
    ...activeMembers.filter(({ id }) => teamIds.has(id)),
    ...activeMembers.filter(({ id, role }) => !teamIds.has(id) && role !== 'worker'),
  ];
}
