import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { fetchCaseAppointments } from '@/data/services/appointments';

import { useUserSession } from '../session/useSession';
import { useWorkingSet } from '../sync/useWorkingSet';

/** Every worker's appointments on the case. The query is disabled unless the user is a manager. */
export function useCaseAppointments(caseId: string): UseQueryResult<Schemas['AppointmentList']> {
  const { api } = useUserSession();
  const { isManager } = useWorkingSet();
  return useQuery({
    enabled: isManager,
    queryFn: () => fetchCaseAppointments(api, caseId),
    queryKey: queryKeys.case(caseId, 'appointments'),
  });
}
