import { type QueryClient, useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/data/client';

import { queryKeys } from '@/data/queryKeys';

import { useUserSession } from '../session/useSession';

export type ManagementMutation<Result, Input = void> = UseMutationResult<Result, Error, Input>;

// Case queries are left out, because refetching one writes to the case's access log.
const DEPENDENT_QUERY_KEYS = [
  queryKeys.billing(),
  queryKeys.organisation(),
  queryKeys.snapshot(),
  queryKeys.team(),
  queryKeys.time(),
];

/** A change to the organisation or its team. updateCache shows the result before the refetch ends. */
export function useManagementMutation<Result, Input = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>,
  updateCache?: (queryClient: QueryClient, result: Result) => void,
): ManagementMutation<Result, Input> {
  const { api, queryClient } = useUserSession();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    // After an error too: the server may have committed a request whose response was lost.
    onSettled() {
      for (const queryKey of DEPENDENT_QUERY_KEYS) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
    onSuccess: (result) => updateCache?.(queryClient, result),
  });
}
