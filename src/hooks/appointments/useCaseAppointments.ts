import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { fetchCaseAppointments } from '@/data/services/appointments';

import { useUserSession } from '../session/useSession';

/** Every worker's appointments on the case for a manager, and the own ones for a care worker. */
export function useCaseAppointments(caseId: string): UseQueryResult<Schemas['AppointmentList']> {
  const { api } = useUserSession();
  return useQuery({
    queryFn: () => fetchCaseAppointments(api, caseId),
    queryKey: queryKeys.case(caseId, 'appointments'),
  });
}
