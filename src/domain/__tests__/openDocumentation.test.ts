import { buildAppointment, buildCase, CASE_ID, NOW, WORKER } from '@test/factories';

import { buildAppointmentValues } from '../entryForm';
import { selectOpenDocumentation } from '../openDocumentation';

const appointment = buildAppointment();
const draft = {
  baseVersion: 0,
  entryId: 'entry',
  updatedAt: NOW,
  values: buildAppointmentValues(appointment, ''),
  workerId: WORKER.id,
};

function buildSchedule(appointments, cases = [buildCase()]) {
  return { appointments, casesById: new Map(cases.map((caseFile) => [CASE_ID, caseFile])) };
}

it('sorts open appointments from any day oldest first', () => {
  const oldAppointment = buildAppointment({ start: '2026-09-01T10:00:00Z' });

  const { openAppointments } = selectOpenDocumentation(
    buildSchedule([appointment, oldAppointment]),
    [],
    NOW,
  );

  expect(openAppointments).toEqual([oldAppointment, appointment]);
});

it('does not list the draft of an open appointment separately', () => {
  expect(
    selectOpenDocumentation(buildSchedule([appointment]), [draft], NOW).standaloneDrafts,
  ).toEqual([]);
});

it('lists a second draft of the same appointment separately', () => {
  const secondDraft = { ...draft, entryId: 'second-entry' };

  const { standaloneDrafts } = selectOpenDocumentation(
    buildSchedule([appointment]),
    [draft, secondDraft],
    NOW,
  );

  expect(standaloneDrafts).toEqual([secondDraft]);
});

it.each([
  ['was cancelled', buildSchedule([{ ...appointment, cancellation: 'cancelled' }])],
  ['was documented', buildSchedule([{ ...appointment, documented: true }])],
  ['has not started', buildSchedule([{ ...appointment, start: '2027-01-14T12:13:00Z' }])],
  ['has left the snapshot', buildSchedule([])],
  ['is on a closed case', buildSchedule([appointment], [buildCase({ status: 'closed' })])],
  ['is on an inaccessible case', buildSchedule([appointment], [])],
])('lists only the draft if its appointment %s', (_condition, schedule) => {
  expect(selectOpenDocumentation(schedule, [draft], NOW)).toEqual({
    openAppointments: [],
    standaloneDrafts: [draft],
  });
});
