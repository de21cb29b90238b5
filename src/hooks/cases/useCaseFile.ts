import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { CaseFile } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { fetchCase } from '@/data/services/cases';
import { addEarlierUsage } from '@/domain/caseHours';
import { getErrorStatus } from '@/domain/errors';

import { useUserSession } from '../session/useSession';
import { useWorkingSet } from '../sync/useWorkingSet';

type CaseFileResult = { caseFile: CaseFile | undefined; query: UseQueryResult<CaseFile> };

/**
 * The case from the working set, available offline. `query` adds what the snapshot omits: archived
 * cases and the used minutes of earlier months. Without `caseFile`, `query` holds the reason.
 */
export function useCaseFile(caseId: string): CaseFileResult {
  const { api } = useUserSession();
  const workingCase = useWorkingSet().casesById.get(caseId);
  const query = useQuery({
    queryFn: () => fetchCase(api, caseId),
    queryKey: queryKeys.case(caseId, 'detail'),
  });
  const fetchedCase = query.data;

  const caseFile = useMemo(
    () =>
      workingCase && fetchedCase
        ? addEarlierUsage(workingCase, fetchedCase)
        : (workingCase ?? fetchedCase),
    [fetchedCase, workingCase],
  );
  return { caseFile: getErrorStatus(query.error) === 403 ? undefined : caseFile, query };
}
