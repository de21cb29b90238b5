import type { QueryClient, QueryFunction, QueryKey } from '@tanstack/react-query';

import type { Snapshot } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { fetchSnapshot, type TaggedSnapshot } from '@/data/services/sync';

import type { SendContext } from './operations/types';

import { purgeConflicts, purgeQueries } from './purge';

type SnapshotQuery = { queryFn: QueryFunction<TaggedSnapshot>; queryKey: QueryKey };

/** The query fetches the snapshot and drops stored content that the user may no longer read. */
export function buildSnapshotQuery({
  api,
  outbox,
  queryClient,
}: Omit<SendContext, 'device'>): SnapshotQuery {
  const queryKey = queryKeys.snapshot();
  return {
    async queryFn({ signal }) {
      const previous = queryClient.getQueryData<TaggedSnapshot>(queryKey);
      const next = await fetchSnapshot(api, previous, signal);
      purgeQueries(queryClient, previous ?? next, next);
      purgeConflicts(outbox, next);
      return next;
    },
    queryKey,
  };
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
    // The snapshot's range of appointments and its expiry still count from the last fetch.
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
  );
}
