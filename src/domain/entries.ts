import type { LocalEntry } from './types';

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
