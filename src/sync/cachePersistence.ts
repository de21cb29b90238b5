import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import type { KeyValueStore, Unsubscribe } from '@/device/types';

import { CACHE_LIFETIME_MS } from '@/data/queryClient';

import { RecordStore } from './recordStore';

type StoredQuery = { data: unknown; queryKey: QueryKey; updatedAt: number };

function storeQuery(
  records: RecordStore<StoredQuery>,
  { meta, queryHash, queryKey, state }: Query,
): void {
  if (state.data === undefined || meta?.persist === false) {
    records.remove(queryHash);
    return;
  }
  try {
    records.write(queryHash, { data: state.data, queryKey, updatedAt: state.dataUpdatedAt });
  } catch {
    // The disk is full. The data stays in memory, and the server has it too.
  }
}

/**
 * Restores queryClient from store and mirrors every later change, except of queries with
 * `meta: { persist: false }`. Both are synchronous: the first render has data, and an acknowledged
 * entry is on disk before its outbox item is removed.
 */
export function persistQueryCache(queryClient: QueryClient, store: KeyValueStore): Unsubscribe {
  const records = new RecordStore<StoredQuery>(store);
  for (const [queryHash, { data, queryKey, updatedAt }] of records.readAll()) {
    if (Date.now() - updatedAt < CACHE_LIFETIME_MS) {
      queryClient.setQueryData(queryKey, data, { updatedAt });
    } else {
      records.remove(queryHash);
    }
  }

  return queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (event.type === 'removed') {
      records.remove(query.queryHash);
    } else if (event.type === 'updated' && ['setState', 'success'].includes(event.action.type)) {
      storeQuery(records, query);
    }
  });
}
