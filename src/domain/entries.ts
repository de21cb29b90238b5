import type { LocalEntry, Member } from './types';

function buildSortKey({ date, id, startTime }: LocalEntry): string {
  return `${date}${startTime}${id}`;
}

export function sortNewestFirst(entries: LocalEntry[]): LocalEntry[] {
  return [...entries].sort((a, b) => (buildSortKey(a) < buildSortKey(b) ? 1 : -1));
}

export function findLastPlace(entries: LocalEntry[], caseId: string): string {
  return (
    sortNewestFirst(
      entries.filter((entry) => entry.caseId === caseId && entry.place && !entry.confidential),
    )[0]?.place ?? ''
  );
}

/** Returns the latest of caseEntries that does not start after current. */
export function findPreviousEntry(
  caseEntries: LocalEntry[],
  current: Pick<LocalEntry, 'date' | 'id' | 'startTime'>,
): LocalEntry | undefined {
  return sortNewestFirst(caseEntries).find(
    ({ date, id, startTime }) =>
      id !== current.id && date + startTime <= current.date + current.startTime,
  );
}

export type ReadOnlyReason = 'archived' | 'invoiced' | 'notAuthor' | 'signed';

/** Returns undefined if user may edit and delete entry. */
export function getReadOnlyReason(
  entry: LocalEntry,
  user: Pick<Member, 'id' | 'role'>,
  isCaseArchived: boolean,
): ReadOnlyReason | undefined {
  if (entry.lockReason) {
    return entry.lockReason;
  }
  if (isCaseArchived) {
    return 'archived';
  }
  return user.role === 'worker' && entry.workerId !== user.id ? 'notAuthor' : undefined;
}
