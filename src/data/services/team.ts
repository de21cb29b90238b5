import type { MemberDetail, Role, SignInCode, Team } from '@/domain/team';
import type { Schemas } from '@/domain/types';

import type { ApiClient } from '../client';

export async function fetchTeam(api: ApiClient, month: string): Promise<Team> {
  const { data } = await api.get<Team>('/team', { params: { month } });
  return data;
}

export async function fetchUnattendedVisits(
  api: ApiClient,
): Promise<Schemas['UnattendedVisitList']> {
  const { data } = await api.get<Schemas['UnattendedVisitList']>('/team/unattended-visits');
  return data;
}

export async function createInvite(
  api: ApiClient,
  request: Schemas['InviteRequest'],
): Promise<SignInCode> {
  const { data } = await api.post<SignInCode>('/invites', request);
  return data;
}

export async function fetchMember(api: ApiClient, userId: string): Promise<MemberDetail> {
  const { data } = await api.get<MemberDetail>(`/members/${userId}`);
  return data;
}

export async function fetchMemberVisits(
  api: ApiClient,
  userId: string,
): Promise<Schemas['MemberVisit'][]> {
  const { data } = await api.get<Schemas['MemberVisitList']>(
    `/members/${userId}/undocumented-visits`,
  );
  return data.items;
}

export async function updateMember(
  api: ApiClient,
  userId: string,
  patch: Schemas['MemberPatch'],
): Promise<MemberDetail> {
  const { data } = await api.patch<MemberDetail>(`/members/${userId}`, patch);
  return data;
}

export async function changeRole(
  api: ApiClient,
  userId: string,
  role: Role,
): Promise<Schemas['RoleResponse']> {
  const { data } = await api.put<Schemas['RoleResponse']>(`/members/${userId}/role`, { role });
  return data;
}

export async function replaceSignInCode(api: ApiClient, userId: string): Promise<SignInCode> {
  const { data } = await api.post<SignInCode>(`/members/${userId}/sign-in-code`);
  return data;
}

export async function deactivateMember(api: ApiClient, userId: string): Promise<MemberDetail> {
  const { data } = await api.post<MemberDetail>(`/members/${userId}/deactivate`);
  return data;
}

export async function reactivateMember(api: ApiClient, userId: string): Promise<void> {
  await api.post(`/members/${userId}/reactivate`);
}

export async function saveTarget(
  api: ApiClient,
  userId: string,
  request: Schemas['TargetRequest'],
): Promise<MemberDetail> {
  const { data } = await api.post<MemberDetail>(`/members/${userId}/targets`, request);
  return data;
}

export async function deleteTarget(
  api: ApiClient,
  userId: string,
  targetId: string,
): Promise<void> {
  await api.delete(`/members/${userId}/targets/${targetId}`);
}
