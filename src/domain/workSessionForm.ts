import { z } from 'zod';

import type { Schemas } from './types';
import type { WorkSession } from './workSessions';

import { addDays, toInstant, toLocalTime } from './calendar';
import { buildRequiredTextSchema } from './text';

export const MAX_BREAK_COUNT = 50;

const timeSchema = z.string().min(1, 'required');

export const correctionReasonSchema = buildRequiredTextSchema(500, 'correction_reason_required');

const fieldsSchema = z.object({
  breaks: z.array(z.object({ endTime: timeSchema, startTime: timeSchema })),
  date: z.string(),
  endTime: timeSchema,
  reason: correctionReasonSchema,
  startTime: timeSchema,
});

export type WorkSessionFormValues = z.infer<typeof fieldsSchema>;
type SessionTimes = Pick<Schemas['WorkSessionRequest'], 'breaks' | 'end' | 'start'>;
type TimeValues = Omit<WorkSessionFormValues, 'reason'>;

export function hasAllTimes(values: TimeValues): boolean {
  return [values, ...values.breaks].every(({ endTime, startTime }) => startTime && endTime);
}

/** Converts complete values to instants. A time before startTime is on the next day. */
export function resolveSessionTimes({
  breaks,
  date,
  endTime,
  startTime,
}: TimeValues): SessionTimes {
  function resolveTime(time: string): string {
    return toInstant(time < startTime ? addDays(date, 1) : date, time);
  }
  return {
    breaks: breaks
      .map((part) => ({ end: resolveTime(part.endTime), start: resolveTime(part.startTime) }))
      .sort((a, b) => Date.parse(a.start) - Date.parse(b.start)),
    end: resolveTime(endTime),
    start: resolveTime(startTime),
  };
}

/** Whether the ordered breaks lie inside the session and do not overlap. */
export function hasValidBreaks({ breaks, end, start }: SessionTimes): boolean {
  const instants = [start, ...breaks.flatMap((part) => [part.start, part.end]), end];
  return instants.every(
    (instant, index) => Date.parse(instant) >= Date.parse(instants[index - 1] ?? start),
  );
}

export const workSessionFormSchema = fieldsSchema.superRefine((values, context) => {
  if (!hasAllTimes(values)) {
    return;
  }
  const times = resolveSessionTimes(values);
  if (Date.parse(times.end) <= Date.parse(times.start)) {
    context.addIssue({ code: 'custom', message: 'session_end_before_start', path: ['endTime'] });
  } else if (Date.parse(times.end) > Date.now()) {
    context.addIssue({ code: 'custom', message: 'session_end_in_future', path: ['endTime'] });
  } else if (!hasValidBreaks(times)) {
    context.addIssue({ code: 'custom', message: 'invalid_break', path: ['breaks'] });
  }
});

export function buildWorkSessionValues(
  session: undefined | WorkSession,
  defaultDate: string,
): WorkSessionFormValues {
  return {
    breaks: (session?.breaks ?? []).map(({ end, start }) => ({
      endTime: end ? toLocalTime(end) : '',
      startTime: toLocalTime(start),
    })),
    date: session?.date ?? defaultDate,
    endTime: session?.end ? toLocalTime(session.end) : '',
    reason: '',
    startTime: session ? toLocalTime(session.start) : '',
  };
}
