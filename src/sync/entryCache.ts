import type { InfiniteData, QueryClient, QueryFilters } from '@tanstack/react-query';

import type { Entry, Schemas } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';

import { mergeEntries } from './merge';
import { updateSnapshot } from './snapshot';

export type EntryPages = InfiniteData<Schemas['EntryPage']>;

/** Matches the paged entry lists of all cases: `queryKeys.case(caseId, 'entries', ...)`. */
export const ENTRY_PAGES_FILTER: QueryFilters = {
  predicate: ({ queryKey }) => queryKey[2] === 'entries',
  queryKey: queryKeys.cases(),
};

/** Replaces the copy of serverEntry in entries, or removes it if it was deleted or moved. */
function replaceEntry(entries: Entry[], serverEntry: Entry): Entry[] {
  return entries.flatMap((entry) => {
    // The tombstone of a replayed deletion can be older than a restoration.
    const isRestored = serverEntry.deleted && entry.version > serverEntry.version;
    if (entry.id !== serverEntry.id || isRestored) {
      return [entry];
    }
    return serverEntry.deleted || serverEntry.caseId !== entry.caseId ? [] : [serverEntry];
  });
}

/** Writes serverEntry to the snapshot and to every cached page that lists it. */
export async function cacheEntry(queryClient: QueryClient, serverEntry: Entry): Promise<void> {
  await updateSnapshot(queryClient, (snapshot) => mergeEntries(snapshot, [serverEntry]));
  await queryClient.cancelQueries(ENTRY_PAGES_FILTER);
  for (const [queryKey, data] of queryClient.getQueriesData<EntryPages>(ENTRY_PAGES_FILTER)) {
    if (data?.pages.some(({ items }) => items.some(({ id }) => id === serverEntry.id))) {
      queryClient.setQueryData<EntryPages>(queryKey, {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: replaceEntry(page.items, serverEntry),
        })),
      });
    }
  }
}
