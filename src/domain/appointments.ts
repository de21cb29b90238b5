import type { LocalAppointment } from './types';

import { addDays, MINUTE_MS, toInstant } from './calendar';

// The server delivers appointments in this window, and open documentation from any day.
const SCHEDULE_PAST_DAYS = 28;
const SCHEDULE_FUTURE_DAYS = 56;

export function getScheduleWindow(today: string): { firstDate: string; lastDate: string } {
  return {
    firstDate: addDays(today, -SCHEDULE_PAST_DAYS),
    lastDate: addDays(today, SCHEDULE_FUTURE_DAYS),
  };
}

export function hasStarted(appointment: LocalAppointment, now: string): boolean {
  return Date.parse(appointment.start) <= Date.parse(now);
}

export function needsDocumentation({ cancellation, documented }: LocalAppointment): boolean {
  return !cancellation && !documented;
}

export function sortByStart(appointments: LocalAppointment[]): LocalAppointment[] {
  return [...appointments].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
}

export function selectAppointmentsOnDate(
  appointments: LocalAppointment[],
  date: string,
): LocalAppointment[] {
  const dayStartMs = Date.parse(toInstant(date, '00:00'));
  const dayEndMs = Date.parse(toInstant(addDays(date, 1), '00:00'));
  return sortByStart(
    appointments.filter(
      ({ start }) => dayStartMs <= Date.parse(start) && Date.parse(start) < dayEndMs,
    ),
  );
}

export function findNextAppointment(
  appointments: LocalAppointment[],
  now: string,
): LocalAppointment | undefined {
  return sortByStart(appointments).find(
    (appointment) => needsDocumentation(appointment) && !hasStarted(appointment, now),
  );
}

type TimeSpan = { end: string; start: string };

/** Spans that only touch do not overlap. */
export function hasOverlap(a: TimeSpan, b: TimeSpan): boolean {
  return Date.parse(a.start) < Date.parse(b.end) && Date.parse(b.start) < Date.parse(a.end);
}

export function buildTimeSpan(visit: {
  date: string;
  durationMinutes: number;
  startTime: string;
}): TimeSpan {
  const start = toInstant(visit.date, visit.startTime);
  return {
    end: new Date(Date.parse(start) + visit.durationMinutes * MINUTE_MS).toISOString(),
    start,
  };
}
