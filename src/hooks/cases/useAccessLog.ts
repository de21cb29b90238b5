import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Schemas } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { fetchAccessLogPage } from '@/data/services/cases';
import { type AccessDay, groupAccesses, splitByDay } from '@/domain/accessLog';

import { useUserSession } from '../session/useSession';

type AccessLog = { days: AccessDay[]; query: UseInfiniteQueryResult };

export function useAccessLog(caseId: string, includeSync: boolean): AccessLog {
  const { api } = useUserSession();
  const query = useInfiniteQuery({
    getNextPageParam: (page: Schemas['AccessLogPage']) => page.nextCursor,
    initialPageParam: null as null | string,
    queryFn: ({ pageParam }) => fetchAccessLogPage(api, caseId, { cursor: pageParam, includeSync }),
    queryKey: queryKeys.case(caseId, 'accessLog', includeSync),
  });
  const pages = query.data?.pages;
  const days = useMemo(
    () => splitByDay(groupAccesses(pages?.flatMap((page) => page.items) ?? [])),
    [pages],
  );
  return { days, query };
}
