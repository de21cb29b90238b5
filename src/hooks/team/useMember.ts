import {
  type QueryClient,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { MemberDetail, Role, SignInCode } from '@/domain/team';
import type { Schemas } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import {
  changeRole,
  deactivateMember,
  deleteTarget,
  fetchMember,
  fetchMemberVisits,
  reactivateMember,
  replaceSignInCode,
  saveTarget,
  updateMember,
} from '@/data/services/team';

import {
  type ManagementMutation,
  useManagementMutation,
} from '../organisation/useManagementMutation';
import { useUserSession } from '../session/useSession';

function cacheMember(queryClient: QueryClient, member: MemberDetail): void {
  queryClient.setQueryData(queryKeys.team('members', member.id), member);
}

export function useMember(userId: string): UseQueryResult<MemberDetail> {
  const { api } = useUserSession();
  return useQuery({
    queryFn: () => fetchMember(api, userId),
    queryKey: queryKeys.team('members', userId),
  });
}

export function useUpdateMember(
  userId: string,
): ManagementMutation<MemberDetail, Schemas['MemberPatch']> {
  return useManagementMutation((api, patch) => updateMember(api, userId, patch), cacheMember);
}

export function useChangeRole(userId: string): ManagementMutation<Schemas['RoleResponse'], Role> {
  return useManagementMutation(
    (api, role) => changeRole(api, userId, role),
    (queryClient, { member }) => cacheMember(queryClient, member),
  );
}

export function useReplaceSignInCode(userId: string): ManagementMutation<SignInCode> {
  return useManagementMutation((api) => replaceSignInCode(api, userId));
}

/** A mutation rather than a query: the list must be current, and each read is in the access log. */
export function useLoadMemberVisits(userId: string): ManagementMutation<Schemas['MemberVisit'][]> {
  const { api } = useUserSession();
  return useMutation({ mutationFn: () => fetchMemberVisits(api, userId) });
}

export function useDeactivateMember(userId: string): ManagementMutation<MemberDetail> {
  return useManagementMutation((api) => deactivateMember(api, userId), cacheMember);
}

/** Also issues a sign-in code, because deactivation revoked the member's sessions and codes. */
export function useReactivateMember(userId: string): ManagementMutation<SignInCode> {
  return useManagementMutation(async (api) => {
    await reactivateMember(api, userId);
    return replaceSignInCode(api, userId);
  });
}

export function useSaveTarget(
  userId: string,
): ManagementMutation<MemberDetail, Schemas['TargetRequest']> {
  return useManagementMutation((api, request) => saveTarget(api, userId, request), cacheMember);
}

export function useDeleteTarget(userId: string): ManagementMutation<void, string> {
  return useManagementMutation((api, targetId) => deleteTarget(api, userId, targetId));
}
