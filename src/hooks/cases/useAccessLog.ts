import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { CURSOR_PAGING, listPageItems } from '@/data/paging';
import { queryKeys } from '@/data/queryKeys';
import { fetchAccessLogPage } from '@/data/services/cases';
import { type AccessDay, groupAccesses, splitByDay } from '@/domain/accessLog';

import { useUserSession } from '../session/useSession';

type AccessLog = { days: AccessDay[]; query: UseInfiniteQueryResult };

export function useAccessLog(caseId: string, includeSync: boolean): AccessLog {
  const { api } = useUserSession();
  const query = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryFn: ({ pageParam }) => fetchAccessLogPage(api, caseId, { cursor: pageParam, includeSync }),
    queryKey: queryKeys.case(caseId, 'accessLog', includeSync),
  });
  const days = useMemo(() => splitByDay(groupAccesses(listPageItems(query.data))), [query.data]);
  return { days, query };
}
