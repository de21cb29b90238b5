import type { EntryDraft } from './entryForm';
import type { CaseFile, Entry } from './types';

import { buildTimeSpan, hasOverlap } from './appointments';
import { addDays, toMonth } from './calendar';
import { calculateMonthUsage, type MonthUsage } from './caseHours';

/** The editor's unsaved content. */
type EditedEntry = Pick<Entry, 'date' | 'durationMinutes' | 'id' | 'startTime' | 'workerId'>;

export function findOverlappingEntry(entries: Entry[], edited: EditedEntry): Entry | undefined {
  // An entry lasts at most 12 hours, so only these dates need the slow time zone conversion.
  const adjacentDates = new Set([-1, 0, 1].map((dayOffset) => addDays(edited.date, dayOffset)));
  const editedSpan = buildTimeSpan(edited);
  return entries.find(
    (entry) =>
      entry.id !== edited.id &&
      entry.workerId === edited.workerId &&
      adjacentDates.has(entry.date) &&
      hasOverlap(buildTimeSpan(entry), editedSpan),
  );
}

/** Returns the usage of caseFile once edited has replaced its saved version in entries. */
export function calculateUsageAfterSave(
  caseFile: CaseFile,
  entries: Entry[],
  edited: EditedEntry,
): MonthUsage {
  const month = toMonth(edited.date);
  const replacedEntry = entries.find(
    ({ caseId, date, id }) => id === edited.id && caseId === caseFile.id && toMonth(date) === month,
  );
  const usedMinutes =
    (caseFile.usedMinutesByMonth[month] ?? 0) -
    (replacedEntry?.durationMinutes ?? 0) +
    edited.durationMinutes;
  return calculateMonthUsage(
    { ...caseFile, usedMinutesByMonth: { [month]: usedMinutes } },
    edited.date,
  );
}

/** Returns an error code if the server is certain to refuse draft on caseFile. */
export function predictRefusal(
  draft: EntryDraft,
  caseFile: CaseFile | undefined,
  entries: Entry[],
): string | undefined {
  if (!caseFile) {
    return 'draft_case_unavailable';
  }
  if (draft.baseVersion === 0 && caseFile.status !== 'active') {
    return 'draft_case_closed';
  }
  return entries.find(({ id }) => id === draft.entryId)?.lockReason ? 'entry_locked' : undefined;
}
