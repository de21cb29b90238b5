import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/data/queryKeys';
import { fetchWorkerHours } from '@/data/services/time';
import { toMonth } from '@/domain/calendar';
import { sumWorkerHours, type WorkerHours } from '@/domain/workerHours';

import { useUserSession } from '../session/useSession';
import { useIsConnected } from '../sync/useIsConnected';
import { useWorkingSet } from '../sync/useWorkingSet';

/**
 * Hours per case of memberId or the signed-in user. Without the server, the user's recent months
 * are summed from the entries on the phone, pending ones included.
 */
export function useWorkerHours(
  month: string,
  memberId?: string,
): { hours: undefined | WorkerHours; query: UseQueryResult<WorkerHours> } {
  const { api } = useUserSession();
  const workingSet = useWorkingSet();
  const isConnected = useIsConnected();
  const query = useQuery({
    // The response names cases, and a stored copy would outlive the access to them.
    meta: { persist: false },
    queryFn: () => fetchWorkerHours(api, memberId, month),
    queryKey: queryKeys.time('hours', memberId ?? 'me', month),
  });

  const hasLocalEntries = !memberId && month >= toMonth(workingSet.entriesFrom);
  const hours =
    hasLocalEntries && !(isConnected && query.isSuccess)
      ? sumWorkerHours(workingSet, workingSet.user.id, month)
      : query.data;
  return { hours, query };
}
