import { v4 as generateUuid } from 'uuid';

import type { Appointment, ApprovalPeriod, CaseFile, Entry, Member } from '@/domain/types';

/** Thursday, 14 January 2027, 13:12 in Berlin. Every test starts at this instant. */
export const NOW = '2027-01-14T12:12:00.000Z';

export const ORGANISATION = {
  id: 'organisation',
  name: 'Jugendhilfe Lindenhof',
  timezone: 'Europe/Berlin',
  weeklyBreakRuleMinutes: 30,
};
export const WORKER: Member = {
  active: true,
  displayName: 'Lena Brandt',
  id: 'worker',
  role: 'worker',
};
export const OTHER_WORKER: Member = {
  active: true,
  displayName: 'Tarek Haddad',
  id: 'other-worker',
  role: 'worker',
};
export const MANAGER: Member = {
  active: true,
  displayName: 'Petra Vogel',
  id: 'manager',
  role: 'manager',
};
export const ADMIN: Member = {
  active: true,
  displayName: 'Sabine Krüger',
  id: 'admin',
  role: 'admin',
};
export const CASE_ID = '00000000-0000-4000-8000-000000000001';

export function buildApprovalPeriod(fields: Partial<ApprovalPeriod> = {}): ApprovalPeriod {
  return {
    endDate: '2027-06-30',
    grantedMinutesPerMonth: 1200,
    rateCents: 6250,
    startDate: '2026-07-01',
    ...fields,
  };
}

export function buildCase(fields: Partial<CaseFile> = {}): CaseFile {
  return {
    approvalPeriods: [buildApprovalPeriod()],
    assignedWorkerIds: [WORKER.id, OTHER_WORKER.id],
    caseLeadId: MANAGER.id,
    clientRef: 'N-51.3-0388',
    closedAt: null,
    goals: [],
    helpType: 'sgb8_31',
    id: CASE_ID,
    name: 'Familie Nowak',
    status: 'active',
    usedMinutesByMonth: {},
    version: 1,
    welfareOffice: 'Jugendamt Nord',
    welfareOfficeId: 'welfare-office',
    ...fields,
  };
}

export function buildAppointment(fields: Partial<Appointment> = {}): Appointment {
  return {
    cancellation: null,
    caseId: CASE_ID,
    documented: false,
    end: '2027-01-14T11:15:00Z',
    id: generateUuid(),
    place: 'At home',
    start: '2027-01-14T10:00:00Z',
    workerId: WORKER.id,
    ...fields,
  };
}

export function buildEntry(fields: Partial<Entry> = {}): Entry {
  return {
    appointmentId: null,
    caseId: CASE_ID,
    confidential: false,
    date: '2027-01-11',
    deleted: false,
    durationMinutes: 45,
    goalId: null,
    id: generateUuid(),
    lat: null,
    lng: null,
    lockReason: null,
    place: null,
    startTime: '16:00',
    text: 'Sorted the letters together.',
    updatedAt: '2027-01-11T16:00:00Z',
    updatedById: WORKER.id,
    version: 1,
    workerId: WORKER.id,
    ...fields,
  };
}
