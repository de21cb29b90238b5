import type { Appointment, CaseFile, Entry, Member, Snapshot } from '@/domain/types';

import { ADMIN, buildCase, MANAGER, OTHER_WORKER, WORKER } from '../factories';

export type SeedData = {
  appointments?: Appointment[];
  cases?: CaseFile[];
  entries?: Entry[];
  snapshotFields?: Partial<Snapshot>;
};

export type FakeDatabase = ReturnType<typeof createDatabase>;

export function createDatabase({
  appointments = [],
  cases = [buildCase()],
  entries = [],
  snapshotFields = {},
}: SeedData) {
  return {
    appointments: new Map(appointments.map((appointment) => [appointment.id, appointment])),
    cases: new Map(cases.map((caseFile) => [caseFile.id, caseFile])),
    caseViews: new Map<string, { at: string; caseId: string; userId: string }>(),
    entries: new Map(entries.map((entry) => [entry.id, entry])),
    members: new Map(
      [WORKER, OTHER_WORKER, MANAGER, ADMIN].map((member) => [member.id, { ...member }]),
    ),
    /** Every version of every entry, in the order in which they were written. */
    revisions: [...entries],
    /** Overrides fields of every snapshot. */
    snapshotFields,
  };
}

export function isCaseMember(user: Member, caseFile: CaseFile) {
  return caseFile.caseLeadId === user.id || caseFile.assignedWorkerIds.includes(user.id);
}

export function canOpenCase(user: Member, caseFile: CaseFile) {
  return user.role !== 'worker' || (caseFile.status !== 'archived' && isCaseMember(user, caseFile));
}

export function canReadEntry(database: FakeDatabase, user: Member, entry: Entry) {
  const caseFile = database.cases.get(entry.caseId);
  const readsConfidential =
    user.role !== 'worker' || [caseFile.caseLeadId, entry.workerId].includes(user.id);
  return (
    canOpenCase(user, caseFile) && !entry.deleted && (!entry.confidential || readsConfidential)
  );
}
