import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';

import type { Snapshot } from '@/domain/types';
import type { WorkingSet } from '@/sync/overlay';

import { useRequiredContext } from '@/context/requiredContext';
import { buildSnapshotQuery } from '@/sync/snapshot';

import { useUserSession } from '../session/useSession';

export const WorkingSetContext = createContext<undefined | WorkingSet>(undefined);

export function useSnapshotQuery(): UseQueryResult<Snapshot> {
  return useQuery(buildSnapshotQuery(useUserSession()));
}

/** The cached snapshot with the outbox applied. Available inside the navigator once unlocked. */
export function useWorkingSet(): WorkingSet {
  return useRequiredContext(WorkingSetContext, 'WorkingSetContext');
}
