import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SignInCode, Team } from '@/domain/team';
import type { Schemas } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { createInvite, fetchTeam, fetchUnattendedVisits } from '@/data/services/team';

import {
  type ManagementMutation,
  useManagementMutation,
} from '../organisation/useManagementMutation';
import { useUserSession } from '../session/useSession';

export function useTeam(month: string): UseQueryResult<Team> {
  const { api } = useUserSession();
  return useQuery({
    queryFn: () => fetchTeam(api, month),
    queryKey: queryKeys.team('months', month),
  });
}

export function useUnattendedVisits(): UseQueryResult<Schemas['UnattendedVisitList']> {
  const { api } = useUserSession();
  return useQuery({
    queryFn: () => fetchUnattendedVisits(api),
    queryKey: queryKeys.team('unattendedVisits'),
  });
}

export function useCreateInvite(): ManagementMutation<SignInCode, Schemas['InviteRequest']> {
  return useManagementMutation(createInvite);
}
