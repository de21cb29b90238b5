// Drafts that let the user continue with an entry that the server refused.
import { v4 as generateUuid } from 'uuid';

import type { CaseFile, Entry } from './types';

import { getCurrentInstant } from './calendar';
import { type EntryDraft, extractEntryValues } from './entryForm';

/** Refusals of a change to an existing entry that no edit can overcome. */
export function isEntryReadOnly(errorCode: string | undefined): boolean {
  return ['case_archived', 'entry_locked', 'no_access'].includes(errorCode ?? '');
}

/** Returns a draft of entry without the reference that the server refused, if any. */
export function buildCorrectionDraft(
  entry: Entry,
  caseFile: CaseFile | undefined,
  errorCode: string | undefined,
): EntryDraft {
  const values = extractEntryValues(entry);
  if (errorCode === 'invalid_reference') {
    const isGoalMissing =
      entry.goalId !== null && !caseFile?.goals.some(({ id }) => id === entry.goalId);
    values[isGoalMissing ? 'goalId' : 'appointmentId'] = null;
  }
  return {
    baseVersion: entry.version,
    entryId: entry.id,
    updatedAt: getCurrentInstant(),
    values,
    workerId: entry.workerId,
  };
}

/** Returns a draft for a new entry of workerId. The case is kept only if it accepts entries. */
export function buildCopyDraft(
  entry: Entry,
  caseFile: CaseFile | undefined,
  workerId: string,
): EntryDraft {
  const entryId = generateUuid();
  const values = { ...extractEntryValues(entry), appointmentId: null };
  return {
    baseVersion: 0,
    entryId,
    updatedAt: getCurrentInstant(),
    values: caseFile?.status === 'active' ? values : { ...values, caseId: '', goalId: null },
    workerId,
  };
}
