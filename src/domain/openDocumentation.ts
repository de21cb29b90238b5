import type { CaseFile, LocalAppointment } from './types';

import { hasStarted, needsDocumentation, sortByStart } from './appointments';
import { type EntryDraft, findAppointmentDraft } from './entryForm';

export type OpenDocumentation = {
  /** Started, uncancelled appointments without an entry on an active case, oldest first. */
  openAppointments: LocalAppointment[];
  /** Every draft that none of openAppointments resumes, so that no stored draft is unreachable. */
  standaloneDrafts: EntryDraft[];
};

type Schedule = { appointments: LocalAppointment[]; casesById: Map<string, CaseFile> };

export function selectOpenAppointments(
  { appointments, casesById }: Schedule,
  now: string,
): LocalAppointment[] {
  return sortByStart(
    appointments.filter(
      (appointment) =>
        needsDocumentation(appointment) &&
        hasStarted(appointment, now) &&
        casesById.get(appointment.caseId)?.status === 'active',
    ),
  );
}

export function selectOpenDocumentation(
  schedule: Schedule,
  drafts: EntryDraft[],
  now: string,
): OpenDocumentation {
  const openAppointments = selectOpenAppointments(schedule, now);
  const linkedDrafts = new Set(openAppointments.map(({ id }) => findAppointmentDraft(drafts, id)));
  return { openAppointments, standaloneDrafts: drafts.filter((draft) => !linkedDrafts.has(draft)) };
}
