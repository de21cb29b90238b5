import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Absence, AbsenceFormValues } from '@/domain/absences';

import { queryKeys } from '@/data/queryKeys';
import { deleteAbsence, fetchAbsences, postAbsence } from '@/data/services/time';

import { useUserSession } from '../session/useSession';

async function invalidateAbsences(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.time() }),
    queryClient.invalidateQueries({ queryKey: queryKeys.team() }),
  ]);
}

/** The absences of memberId or the signed-in user, earliest first. */
export function useAbsences(memberId?: string): UseQueryResult<Absence[]> {
  const { api } = useUserSession();
  return useQuery({
    queryFn: () => fetchAbsences(api, memberId),
    queryKey: queryKeys.time('absences', memberId ?? 'me'),
  });
}

export function useAddAbsence(userId: string): UseMutationResult<void, Error, AbsenceFormValues> {
  const { api, queryClient } = useUserSession();
  return useMutation({
    mutationFn: (values) => postAbsence(api, userId, values),
    onSuccess: () => invalidateAbsences(queryClient),
  });
}

export function useRemoveAbsence(): UseMutationResult<void, Error, Absence> {
  const { api, queryClient } = useUserSession();
  return useMutation({
    mutationFn: ({ id, userId }) => deleteAbsence(api, userId, id),
    onSuccess: () => invalidateAbsences(queryClient),
  });
}
