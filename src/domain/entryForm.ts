import { z } from 'zod';

import type { Appointment, Entry } from './types';

import { countMinutesBetween, getCurrentDate, toLocalDate, toLocalTime } from './calendar';
import { buildOptionalTextSchema, buildRequiredTextSchema } from './text';

export const DURATION_STEP_MINUTES = 15;
export const MAX_DURATION_MINUTES = 720;
export const MAX_ENTRY_TEXT_LENGTH = 10_000;
export const DEFAULT_DURATION_MINUTES = 60;

export const caseIdSchema = z.string().min(1, 'case_required');
export const durationSchema = z
  .number()
  .min(DURATION_STEP_MINUTES)
  .max(MAX_DURATION_MINUTES)
  .multipleOf(DURATION_STEP_MINUTES);
export const placeSchema = buildOptionalTextSchema(200);

export const entryFormSchema = z.object({
  appointmentId: z.string().nullable(),
  caseId: caseIdSchema,
  confidential: z.boolean(),
  date: z.string().refine((date) => date <= getCurrentDate(), 'future_date'),
  durationMinutes: durationSchema,
  goalId: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  place: placeSchema,
  startTime: z.string(),
  text: buildRequiredTextSchema(MAX_ENTRY_TEXT_LENGTH, 'text_required'),
});

export type EntryFormValues = z.infer<typeof entryFormSchema>;

/** Unsaved editor content, stored under entryId. */
export type EntryDraft = {
  /** The entry version that editing started from; 0 for a new entry. */
  baseVersion: number;
  entryId: string;
  updatedAt: string;
  values: EntryFormValues;
  workerId: string;
};

/** Returns the draft of a new entry that documents appointmentId. */
export function findAppointmentDraft(
  drafts: EntryDraft[],
  appointmentId: string,
): EntryDraft | undefined {
  return drafts.find(
    ({ baseVersion, values }) => baseVersion === 0 && values.appointmentId === appointmentId,
  );
}

export function roundDuration(minutes: number): number {
  const roundedMinutes = Math.round(minutes / DURATION_STEP_MINUTES) * DURATION_STEP_MINUTES;
  return Math.min(Math.max(roundedMinutes, DURATION_STEP_MINUTES), MAX_DURATION_MINUTES);
}

export function buildBlankValues(caseId: string, place: string, start: string): EntryFormValues {
  return {
    appointmentId: null,
    caseId,
    confidential: false,
    date: toLocalDate(start),
    durationMinutes: DEFAULT_DURATION_MINUTES,
    goalId: null,
    lat: null,
    lng: null,
    place,
    startTime: toLocalTime(start),
    text: '',
  };
}

export function buildAppointmentValues(
  appointment: Appointment,
  lastPlace: string,
): EntryFormValues {
  return {
    ...buildBlankValues(appointment.caseId, appointment.place || lastPlace, appointment.start),
    appointmentId: appointment.id,
    durationMinutes: roundDuration(countMinutesBetween(appointment.start, appointment.end)),
  };
}

export function extractEntryValues(entry: Entry): EntryFormValues {
  const {
    appointmentId,
    caseId,
    confidential,
    date,
    durationMinutes,
    goalId,
    lat,
    lng,
    startTime,
    text,
  } = entry;
  return {
    appointmentId,
    caseId,
    confidential,
    date,
    durationMinutes,
    goalId,
    lat,
    lng,
    place: entry.place ?? '',
    startTime,
    text,
  };
}
