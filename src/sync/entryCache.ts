import type { QueryClient } from '@tanstack/react-query';

import type { Entry } from '@/domain/types';

import { ENTRY_PAGES_FILTER, type EntryPages } from './entryPages';
import { mergeEntries } from './merge';
import { updateSnapshot } from './snapshot';

/** Replaces the copy of serverEntry in entries, or removes it if it was deleted or moved. */
function replaceEntry(entries: Entry[], serverEntry: Entry): Entry[] {
  return entries.flatMap((entry) => {
    if (entry.id !== serverEntry.id) {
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
