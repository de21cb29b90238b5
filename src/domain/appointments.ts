import type { LocalAppointment } from './types';

import { addDays, countMinutesBetween, MINUTE_MS, toInstant } from './calendar';

// The server delivers appointments in this window, and open documentation from any day.
const SCHEDULE_PAST_DAYS = 28;
const SCHEDULE_FUTURE_DAYS = 56;
const MAX_COUNTDOWN_MINUTES = 90;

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

/** Returns the minutes until an appointment that is about to start, otherwise undefined. */
export function getCountdownMinutes(
  appointment: LocalAppointment,
  now: string,
): number | undefined {
  const minutes = Math.ceil(countMinutesBetween(now, appointment.start));
  const startsSoon = minutes > 0 && minutes <= MAX_COUNTDOWN_MINUTES;
  return startsSoon && needsDocumentation(appointment) ? minutes : undefined;
}

export function isPlanned(appointment: LocalAppointment, now: string): boolean {
  return needsDocumentation(appointment) && !hasStarted(appointment, now);
}

export function sortByStart(appointments: LocalAppointment[]): LocalAppointment[] {
  return [...appointments].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
}

export function selectAppointmentsInDays(
  appointments: LocalAppointment[],
  firstDate: string,
  dayCount: number,
): LocalAppointment[] {
  const rangeStartMs = Date.parse(toInstant(firstDate, '00:00'));
  const rangeEndMs = Date.parse(toInstant(addDays(firstDate, dayCount), '00:00'));
  return sortByStart(
    appointments.filter(({ start }) => {
      const startMs = Date.parse(start);
      return rangeStartMs <= startMs && startMs < rangeEndMs;
    }),
  );
}

export function selectAppointmentsOnDate(
  appointments: LocalAppointment[],
  date: string,
): LocalAppointment[] {
  return selectAppointmentsInDays(appointments, date, 1);
}

export function findNextAppointment(
  appointments: LocalAppointment[],
  now: string,
): LocalAppointment | undefined {
  return sortByStart(appointments).find((appointment) => isPlanned(appointment, now));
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
