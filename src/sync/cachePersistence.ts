import type { Query, QueryClient } from '@tanstack/react-query';

import type { KeyValueStore, Unsubscribe } from '@/device/types';

import { CACHE_LIFETIME_MS } from '@/data/queryClient';

import { QueryStore } from './queryStore';

/**
 * Restores queryClient from store and mirrors every later change, except of queries with
 * `meta: { persist: false }`. Both are synchronous: the first render has data, and an acknowledged
 * entry is on disk before its outbox item is removed.
 */
export function persistQueryCache(queryClient: QueryClient, store: KeyValueStore): Unsubscribe {
  const queryStore = new QueryStore(store);
  const storedDataByHash = new Map<string, unknown>();

  function removeQuery(queryHash: string): void {
    queryStore.remove(queryHash);
    storedDataByHash.delete(queryHash);
  }

  function storeQuery({ meta, queryHash, queryKey, state }: Query, isLocalChange: boolean): void {
    const { data, dataUpdatedAt: updatedAt } = state;
    if (data === undefined || meta?.persist === false) {
      removeQuery(queryHash);
      return;
    }
    try {
      if (isLocalChange || data === storedDataByHash.get(queryHash)) {
        queryStore.writeChanges(queryHash, { data, queryKey, updatedAt });
      } else {
        // A changed response replaces the whole record, which erases content that it omits.
        queryStore.write(queryHash, { data, queryKey, updatedAt });
      }
      storedDataByHash.set(queryHash, data);
    } catch {
      // The disk is full. The data stays in memory, and the server has it too.
    }
  }

  for (const [queryHash, { data, queryKey, updatedAt }] of queryStore.readAll()) {
    if (Date.now() - updatedAt < CACHE_LIFETIME_MS) {
      queryClient.setQueryData(queryKey, data, { updatedAt });
      storedDataByHash.set(queryHash, data);
    } else {
      removeQuery(queryHash);
    }
  }

  return queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (event.type === 'removed') {
      removeQuery(query.queryHash);
    } else if (event.type === 'updated' && ['setState', 'success'].includes(event.action.type)) {
      storeQuery(query, event.action.type === 'success' && event.action.manual === true);
    }
  });
}
