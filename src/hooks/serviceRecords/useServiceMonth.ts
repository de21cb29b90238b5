import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { LocalEntry } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { fetchServiceMonth } from '@/data/services/serviceRecords';
import { type CaseMonth, selectBlockingEntries, type ServiceMonth } from '@/domain/serviceRecords';
import { selectQueuedEntries } from '@/sync/overlay';

import { useUserSession } from '../session/useSession';
import { useOutboxItems } from '../sync/useOutboxItems';

type ServiceMonthState = {
  /** Queued entries that must reach the server before the month can be signed. */
  blockingEntries: LocalEntry[];
  query: UseQueryResult<ServiceMonth>;
};

export function buildServiceMonthKey({ caseId, month }: CaseMonth): QueryKey {
  return queryKeys.case(caseId, 'serviceRecords', month);
}

export function useServiceMonth(caseMonth: CaseMonth): ServiceMonthState {
  const { api } = useUserSession();
  const queuedEntries = selectQueuedEntries(useOutboxItems());
  const query = useQuery({
    queryFn: () => fetchServiceMonth(api, caseMonth),
    queryKey: buildServiceMonthKey(caseMonth),
  });
  const unsignedRows = query.data?.unsignedRows ?? [];
  return { blockingEntries: selectBlockingEntries(queuedEntries, caseMonth, unsignedRows), query };
}
