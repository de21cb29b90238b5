import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { fetchCaseAppointments } from '@/data/services/appointments';

import { useUserSession } from '../session/useSession';

/** A manager receives every appointment of the case, a care worker only their own. */
export function useCaseAppointments(caseId: string): UseQueryResult<Schemas['AppointmentList']> {
  const { api } = useUserSession();
  return useQuery({
    queryFn: () => fetchCaseAppointments(api, caseId),
    queryKey: queryKeys.case(caseId, 'appointments'),
  });
}
