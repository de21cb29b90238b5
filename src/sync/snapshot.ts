import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/data/client';
import type { Snapshot } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { fetchSnapshot, type TaggedSnapshot } from '@/data/services/sync';

import { indexById } from './merge';

/** Returns the cases in which the user may now read less than in the previous snapshot. */
function findRestrictedCaseIds(previous: Snapshot, next: Snapshot): Set<string> {
  const nextCases = indexById(next.cases);
  const nextEntries = indexById(next.entries);
  const lostCases = previous.cases.filter(
    ({ caseLeadId, id }) => nextCases.get(id)?.caseLeadId !== caseLeadId,
  );
  const lostEntries = previous.entries.filter(({ id }) => !nextEntries.has(id));
  return new Set([...lostCases.map(({ id }) => id), ...lostEntries.map(({ caseId }) => caseId)]);
}

function purgeRestrictedQueries(
  queryClient: QueryClient,
  previous: Snapshot,
  next: Snapshot,
): void {
  if (previous.user.role !== next.user.role) {
    void queryClient.resetQueries({
      predicate: ({ queryKey }) => queryKey[0] !== queryKeys.snapshot()[0],
    });
    return;
  }
  for (const caseId of findRestrictedCaseIds(previous, next)) {
    void queryClient.resetQueries({ queryKey: queryKeys.case(caseId) });
  }
}

/** Fetches the snapshot and drops cached content that the user may no longer read. */
export async function loadSnapshot(
  api: ApiClient,
  queryClient: QueryClient,
  signal: AbortSignal,
): Promise<TaggedSnapshot> {
  const previous = queryClient.getQueryData<TaggedSnapshot>(queryKeys.snapshot());
  const next = await fetchSnapshot(api, previous, signal);
  if (previous && previous !== next) {
    purgeRestrictedQueries(queryClient, previous, next);
  }
  return next;
}

/** Writes an acknowledged change to the cached snapshot. */
export async function updateSnapshot(
  queryClient: QueryClient,
  applyChange: (snapshot: Snapshot) => Snapshot,
): Promise<void> {
  const queryKey = queryKeys.snapshot();
  // A read that started before the write would overwrite the change with older data.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<TaggedSnapshot>(
    queryKey,
    (snapshot) => snapshot && { ...applyChange(snapshot), etag: undefined },
  );
}
