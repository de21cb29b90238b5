// Pure snapshot updates, shared by the outbox overlay and by acknowledged operations.
import type { Appointment, CaseFile, Entry, Snapshot } from '@/domain/types';

import { toMonth } from '@/domain/calendar';
import { indexById, upsertById } from '@/domain/collections';

// Totals are adjusted rather than recomputed, because they include entries hidden from the user.
function addUsedMinutes(
  casesById: Map<string, CaseFile>,
  entry: Entry | undefined,
  sign: -1 | 1,
): void {
  const caseFile = entry && casesById.get(entry.caseId);
  if (!caseFile || entry.deleted) {
    return;
  }
  const month = toMonth(entry.date);
  const usedMinutes = (caseFile.usedMinutesByMonth[month] ?? 0) + sign * entry.durationMinutes;
  casesById.set(caseFile.id, {
    ...caseFile,
    usedMinutesByMonth: { ...caseFile.usedMinutesByMonth, [month]: usedMinutes },
  });
}

// An appointment that no entry in the snapshot references keeps the server's `documented`.
function updateDocumented(
  appointments: Appointment[],
  previousEntries: Entry[],
  entries: Entry[],
): Appointment[] {
  const previouslyLinkedIds = new Set(previousEntries.map((entry) => entry.appointmentId));
  const linkedIds = new Set(entries.map((entry) => entry.appointmentId));
  return appointments.map((appointment) => {
    const documented =
      linkedIds.has(appointment.id) ||
      (appointment.documented && !previouslyLinkedIds.has(appointment.id));
    return documented === appointment.documented ? appointment : { ...appointment, documented };
  });
}

export function mergeEntries(snapshot: Snapshot, changedEntries: Entry[]): Snapshot {
  if (changedEntries.length === 0) {
    return snapshot;
  }
  const casesById = indexById(snapshot.cases);
  const entriesById = indexById(snapshot.entries);
  for (const entry of changedEntries) {
    const previousEntry = entriesById.get(entry.id);
    // The totals already include an edited entry that is not part of the snapshot.
    if (previousEntry || entry.version === 1) {
      addUsedMinutes(casesById, previousEntry, -1);
      addUsedMinutes(casesById, entry, 1);
    }
    entriesById.set(entry.id, entry);
  }
  const entries = [...entriesById.values()].filter((entry) => !entry.deleted);
  return {
    ...snapshot,
    appointments: updateDocumented(snapshot.appointments, snapshot.entries, entries),
    cases: [...casesById.values()],
    entries,
  };
}

/** The snapshot holds only the user's own appointments, so one planned for a colleague is left out. */
export function mergeAppointments(
  snapshot: Snapshot,
  changedAppointments: Appointment[],
): Snapshot {
  const appointments = upsertById(snapshot.appointments, changedAppointments);
  return {
    ...snapshot,
    appointments: appointments.filter(({ workerId }) => workerId === snapshot.user.id),
  };
}
