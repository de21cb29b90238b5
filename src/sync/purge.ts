// Removes server content that the user may no longer read. The user's own unsent work always stays.
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';

import type { Schemas, Snapshot } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { indexById } from '@/domain/collections';

import type { Outbox } from './outbox';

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

/** Returns the entries whose content or attachments the data of a case query holds. */
function listEntryIds({ queryKey, state: { data } }: Query): unknown[] {
  const [section, entryId] = queryKey.slice(2);
  switch (data && section) {
    case 'attachments': {
      const { pages } = data as InfiniteData<Schemas['AttachmentPage']>;
      return pages.flatMap(({ items }) => items.flatMap((attachment) => attachment.entryId ?? []));
    }
    case 'entries': {
      const { pages } = data as InfiniteData<Schemas['EntryPage']>;
      return pages.flatMap(({ items }) => items.map(({ id }) => id));
    }
    case 'entryHistory': {
      return [entryId];
    }
    default: {
      return [];
    }
  }
}

/**
 * An entry that snapshot does not list may have been deleted, moved or made confidential. Active
 * queries are refetched. Inactive ones are removed, because a refetch would be logged as a view.
 */
function removeUnconfirmedEntries(queryClient: QueryClient, { entries }: Snapshot): void {
  const caseIdsByEntryId = new Map<unknown, string>(entries.map(({ caseId, id }) => [id, caseId]));
  queryClient.removeQueries({
    predicate: (query) =>
      listEntryIds(query).some((entryId) => caseIdsByEntryId.get(entryId) !== query.queryKey[1]),
    queryKey: queryKeys.cases(),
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
