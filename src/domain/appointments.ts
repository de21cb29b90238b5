import type { LocalAppointment } from './types';

import { addDays, toInstant } from './calendar';

export function hasStarted(appointment: LocalAppointment, now: string): boolean {
  return Date.parse(appointment.start) <= Date.parse(now);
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
