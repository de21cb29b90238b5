import type { Appointment, CaseFile, Entry } from '@/domain/types';

import { getScheduleWindow } from '@/domain/appointments';
import { addMonths, getCurrentDate, toLocalDate, toMonth } from '@/domain/calendar';

import { buildEntry, ORGANISATION } from '../factories';
import { canOpenCase, canReadEntry, type FakeDatabase, isCaseMember } from './database';
import { authorizeCase, Refusal, type RouteHandler } from './request';

function listLiveEntries(database: FakeDatabase) {
  return [...database.entries.values()].filter((entry) => !entry.deleted);
}

function buildCaseResponse(database: FakeDatabase, caseFile: CaseFile) {
  const usedMinutesByMonth = { ...caseFile.usedMinutesByMonth };
  for (const { date, durationMinutes } of listLiveEntries(database).filter(
    ({ caseId }) => caseId === caseFile.id,
  )) {
    usedMinutesByMonth[toMonth(date)] = (usedMinutesByMonth[toMonth(date)] ?? 0) + durationMinutes;
  }
  return { ...caseFile, usedMinutesByMonth };
}

function listAppointments(
  database: FakeDatabase,
  predicate: (appointment: Appointment) => boolean,
) {
  const documentedIds = new Set(listLiveEntries(database).map((entry) => entry.appointmentId));
  return [...database.appointments.values()]
    .filter((appointment) => predicate(appointment))
    .map((appointment) => ({ ...appointment, documented: documentedIds.has(appointment.id) }));
}

function convertToColumns(entries: Entry[]) {
  return Object.fromEntries(
    Object.keys(buildEntry()).map((name) => [name, entries.map((entry) => entry[name])]),
  );
}

export const syncRoutes: Record<string, RouteHandler> = {
  'GET /cases/{id}': (request) =>
    buildCaseResponse(request.database, authorizeCase(request, request.pathIds[0])),
  'GET /cases/{id}/appointments'(request) {
    const { database, pathIds, user } = request;
    const caseFile = authorizeCase(request, pathIds[0]);
    return {
      items: listAppointments(
        database,
        ({ caseId, workerId }) =>
          caseId === caseFile.id && (user.role !== 'worker' || workerId === user.id),
      ),
    };
  },
  'GET /sync/snapshot'({ database, user }) {
    const entriesFrom = `${addMonths(toMonth(getCurrentDate()), -1)}-01`;
    const cases = [...database.cases.values()].filter(
      (caseFile) => caseFile.status !== 'archived' && canOpenCase(user, caseFile),
    );
    const caseIds = new Set(cases.map(({ id }) => id));
    const { lastDate } = getScheduleWindow(getCurrentDate());
    const snapshot = {
      appointments: listAppointments(
        database,
        ({ caseId, start, workerId }) =>
          workerId === user.id && caseIds.has(caseId) && toLocalDate(start) <= lastDate,
      ),
      cases: cases.map((caseFile) => buildCaseResponse(database, caseFile)),
      clock: { openSession: null, sessions: [], unclosedSessions: [] },
      entries: listLiveEntries(database)
        .filter(
          (entry) =>
            caseIds.has(entry.caseId) &&
            entry.date >= entriesFrom &&
            canReadEntry(database, user, entry),
        )
        .filter(
          (entry) =>
            entry.workerId === user.id || isCaseMember(user, database.cases.get(entry.caseId)),
        ),
      entriesFrom,
      members: [...database.members.values()],
      organisation: ORGANISATION,
      sites: [],
      user: { ...user, orgId: ORGANISATION.id },
      ...database.snapshotFields,
    };
    return { ...snapshot, entries: convertToColumns(snapshot.entries) };
  },
  'POST /cases/{id}/views'({ body, database, pathIds, user }) {
    database.caseViews.set(body.id, { at: body.at, caseId: pathIds[0], userId: user.id });
    return { id: body.id };
  },
  'PUT /appointments/{id}'(request) {
    const {
      body,
      database,
      pathIds: [id],
      user,
    } = request;
    if (authorizeCase(request, body.caseId).status !== 'active' && !body.cancellation) {
      throw new Refusal(422, 'case_closed');
    }
    if (user.role === 'worker' && body.workerId !== user.id) {
      throw new Refusal(403, 'no_access');
    }
    database.appointments.set(id, { cancellation: null, place: null, ...body, id });
    return listAppointments(database, (appointment) => appointment.id === id)[0];
  },
};
