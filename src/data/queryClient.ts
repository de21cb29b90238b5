import { QueryCache, QueryClient } from '@tanstack/react-query';

import { getErrorStatus, isRefusal } from '@/domain/errors';

export const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default mode would pause a mutation offline instead of reporting the failure.
      mutations: { gcTime: 0, networkMode: 'always' },
      queries: {
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
      },
    },
    queryCache: new QueryCache({
      // Cached data survives every error except the loss of access to it.
      onError(error, query) {
        if (getErrorStatus(error) === 403) {
          query.setState({ data: undefined });
        }
      },
    }),
  });
}
