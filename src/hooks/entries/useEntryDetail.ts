import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { LocalEntry, Schemas } from '@/domain/types';

import { listPageItems } from '@/data/paging';
import { queryKeys } from '@/data/queryKeys';
import { fetchEntryHistory } from '@/data/services/entries';
import { getErrorStatus } from '@/domain/errors';
import { ENTRY_PAGES_FILTER, type EntryPages } from '@/sync/entryCache';
import { selectEntryItems } from '@/sync/entryQueue';
import { selectQueuedEntries } from '@/sync/overlay';

import { useUserSession } from '../session/useSession';
import { useOutboxItems } from '../sync/useOutboxItems';
import { useWorkingSet } from '../sync/useWorkingSet';

export type EntryHistoryQuery = UseQueryResult<Schemas['EntryHistoryResponse']>;

type EntryDetail = {
  entry: LocalEntry | undefined;
  historyQuery: EntryHistoryQuery;
  /** The server has no version of the entry yet, so historyQuery is disabled. */
  isLocalOnly: boolean;
};

/** The newest known version of an entry, from the outbox, the cache or the server. */
export function useEntryDetail(caseId: string, entryId: string): EntryDetail {
  const { api, queryClient } = useUserSession();
  const { entries: recentEntries } = useWorkingSet();
  const queuedItems = selectEntryItems(useOutboxItems(), entryId);
  const isLocalOnly = queuedItems[0]?.operation.entry.version === 1;
  const historyQuery = useQuery({
    enabled: !isLocalOnly,
    queryFn: () => fetchEntryHistory(api, entryId),
    queryKey: queryKeys.case(caseId, 'entryHistory', entryId),
  });

  const pagedEntries = queryClient
    .getQueriesData<EntryPages>(ENTRY_PAGES_FILTER)
    .flatMap(([, data]) => listPageItems(data));
  // Of equal versions the first counts: the snapshot has the most recent lockReason.
  const [cachedEntry] = [
    ...recentEntries,
    ...(historyQuery.data ? [historyQuery.data.current] : []),
    ...pagedEntries,
  ]
    .filter(({ id }) => id === entryId)
    .sort((a, b) => b.version - a.version);
  const [queuedEntry] = selectQueuedEntries(queuedItems);
  const isAccessDenied = getErrorStatus(historyQuery.error) === 403;

  return {
    entry: queuedEntry ?? (isAccessDenied ? undefined : cachedEntry),
    historyQuery,
    isLocalOnly,
  };
}
