import type { Appointment, Entry } from '@/domain/types';

import { toLocalDate, toLocalTime } from '@/domain/calendar';

import { formatRelativeDate, formatTimeRange } from './format';

/** "11:00–12:15" */
export function formatAppointmentTimes({ end, start }: Appointment): string {
  return `${toLocalTime(start)}–${toLocalTime(end)}`;
}

/** "Yesterday · 11:00–12:15" */
export function formatAppointmentSpan(appointment: Appointment): string {
  return `${formatRelativeDate(toLocalDate(appointment.start))} · ${formatAppointmentTimes(appointment)}`;
}

/** "Yesterday · 11:00–12:15" */
export function formatEntrySpan({
  date,
  durationMinutes,
  startTime,
}: Pick<Entry, 'date' | 'durationMinutes' | 'startTime'>): string {
  return `${formatRelativeDate(date)} · ${formatTimeRange(startTime, durationMinutes)}`;
}
