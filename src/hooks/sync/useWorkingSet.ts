import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';

import type { Snapshot } from '@/domain/types';
import type { WorkingSet } from '@/sync/overlay';

import { useRequiredContext } from '@/context/requiredContext';
import { queryKeys } from '@/data/queryKeys';
import { loadSnapshot } from '@/sync/snapshot';

import { useUserSession } from '../session/useSession';

export const WorkingSetContext = createContext<undefined | WorkingSet>(undefined);

export function useSnapshotQuery(): UseQueryResult<Snapshot> {
  const { api, queryClient } = useUserSession();
  return useQuery({
    queryFn: ({ signal }) => loadSnapshot(api, queryClient, signal),
    queryKey: queryKeys.snapshot(),
  });
}

/** The cached snapshot with the outbox applied. Always available inside the navigator. */
export function useWorkingSet(): WorkingSet {
  return useRequiredContext(WorkingSetContext, 'WorkingSetContext');
}
