// Removes server content that the user may no longer read. The user's own unsent work always stays.
import type { QueryClient } from '@tanstack/react-query';

import type { Snapshot } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';

import type { Outbox } from './outbox';

import { ENTRY_PAGES_FILTER, type EntryPages } from './entryPages';
import { indexById } from './merge';

/** Managers also read archived cases, which no snapshot lists. */
function canOpenCase({ cases, user }: Snapshot, caseId: unknown): boolean {
  return user.role !== 'worker' || cases.some(({ id }) => id === caseId);
}

/** Returns the cases in which the user may now read less than in the previous snapshot. */
function findRestrictedCaseIds(previous: Snapshot, next: Snapshot): Set<unknown> {
  const nextCases = indexById(next.cases);
  const nextEntries = indexById(next.entries);
  const lostCases = previous.cases.filter(
    ({ caseLeadId, id }) => nextCases.get(id)?.caseLeadId !== caseLeadId,
  );
  const lostEntries = previous.entries.filter(
    ({ caseId, id }) => nextEntries.get(id)?.caseId !== caseId,
  );
  return new Set([...lostCases.map(({ id }) => id), ...lostEntries.map(({ caseId }) => caseId)]);
}

/**
 * An entry that snapshot does not confirm may have been deleted, moved or made confidential. Active
 * queries are refetched. Inactive ones are removed, because a refetch would be logged as a view.
 */
function removeUnconfirmedEntries(queryClient: QueryClient, snapshot: Snapshot): void {
  const entriesById = indexById(snapshot.entries);
  const unconfirmedIds = new Set<unknown>();
  for (const [queryKey, data] of queryClient.getQueriesData<EntryPages>(ENTRY_PAGES_FILTER)) {
    const entries = data?.pages.flatMap(({ items }) => items) ?? [];
    const unconfirmedEntries = entries.filter(
      ({ id, version }) => entriesById.get(id)?.version !== version,
    );
    for (const { id } of unconfirmedEntries) {
      unconfirmedIds.add(id);
    }
    if (unconfirmedEntries.length > 0) {
      queryClient.removeQueries({ exact: true, queryKey, type: 'inactive' });
    }
  }
  // Queries of a single entry, such as its history.
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey.some((segment) => unconfirmedIds.has(segment)),
    type: 'inactive',
  });
}

export function purgeQueries(queryClient: QueryClient, previous: Snapshot, next: Snapshot): void {
  if (previous.user.role !== next.user.role) {
    void queryClient.resetQueries({
      predicate: ({ queryKey }) => queryKey[0] !== queryKeys.snapshot()[0],
    });
    return;
  }
  const restrictedCaseIds = findRestrictedCaseIds(previous, next);
  void queryClient.resetQueries({
    predicate: ({ queryKey: [, caseId], state }) =>
      restrictedCaseIds.has(caseId) || (state.data !== undefined && !canOpenCase(next, caseId)),
    queryKey: queryKeys.cases(),
  });
  removeUnconfirmedEntries(queryClient, next);
}

/** Turns a conflict in a lost case into a refusal, which drops the server's version of the entry. */
export function purgeConflicts(outbox: Outbox, snapshot: Snapshot): void {
  for (const { serverEntry, ...item } of outbox.getAll()) {
    if (serverEntry && !canOpenCase(snapshot, serverEntry.caseId)) {
      outbox.set(item.id, { ...item, errorCode: 'no_access', state: 'failed' });
    }
  }
}
