import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { LocalEntry } from '@/domain/types';

import { CURSOR_PAGING, listPageItems } from '@/data/paging';
import { queryKeys } from '@/data/queryKeys';
import { fetchEntryPage } from '@/data/services/entries';
import { upsertById } from '@/domain/collections';
import { sortNewestFirst } from '@/domain/entries';
import { selectQueuedEntries } from '@/sync/overlay';

import { useUserSession } from '../session/useSession';
import { useOutboxItems } from '../sync/useOutboxItems';
import { useWorkingSet } from '../sync/useWorkingSet';

type CaseEntries = { entries: LocalEntry[]; query: UseInfiniteQueryResult };

/** The case's entries from the snapshot, the loaded pages and the outbox, newest first. */
export function useCaseEntries(caseId: string, goalId?: string): CaseEntries {
  const { api } = useUserSession();
  const { entries: recentEntries } = useWorkingSet();
  const outboxItems = useOutboxItems();
  const query = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryFn: ({ pageParam }) => fetchEntryPage(api, caseId, { cursor: pageParam, goalId }),
    queryKey: queryKeys.case(caseId, 'entries', goalId ?? 'all'),
  });

  const entries = useMemo(() => {
    const pagedEntries = listPageItems(query.data);
    // Ascending by version, so that the newer copy of an entry replaces the older one.
    const knownEntries = [...pagedEntries, ...recentEntries].sort((a, b) => a.version - b.version);
    return sortNewestFirst(
      upsertById(knownEntries, selectQueuedEntries(outboxItems)).filter(
        (entry) =>
          entry.caseId === caseId && !entry.deleted && (!goalId || entry.goalId === goalId),
      ),
    );
  }, [caseId, goalId, outboxItems, query.data, recentEntries]);

  return { entries, query };
}
