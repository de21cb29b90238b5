import type { StatusChange } from '@/domain/cases';
import type { CaseFile, Schemas } from '@/domain/types';

import type { ApiClient } from '../client';

export async function fetchCase(api: ApiClient, caseId: string): Promise<CaseFile> {
  const { data } = await api.get<CaseFile>(`/cases/${caseId}`);
  return data;
}

export async function postCase(
  api: ApiClient,
  request: Schemas['CaseCreateRequest'],
): Promise<CaseFile> {
  const { data } = await api.post<CaseFile>('/cases', request);
  return data;
}

export async function putCase(
  api: ApiClient,
  caseId: string,
  request: Schemas['CaseUpdateRequest'],
): Promise<CaseFile> {
  const { data } = await api.put<CaseFile>(`/cases/${caseId}`, request);
  return data;
}

export async function postStatusChange(
  api: ApiClient,
  caseId: string,
  change: StatusChange,
): Promise<CaseFile> {
  const { data } = await api.post<CaseFile>(`/cases/${caseId}/${change}`);
  return data;
}

export async function patchGoal(
  api: ApiClient,
  caseId: string,
  goalId: string,
  request: Schemas['GoalStateRequest'],
): Promise<CaseFile> {
  const { data } = await api.patch<CaseFile>(`/cases/${caseId}/goals/${goalId}`, request);
  return data;
}

export async function searchArchive(
  api: ApiClient,
  request: Schemas['ArchiveSearchRequest'],
): Promise<Schemas['ArchivedCasePage']> {
  const { data } = await api.post<Schemas['ArchivedCasePage']>('/archive/search', request);
  return data;
}

export async function fetchAccessLogPage(
  api: ApiClient,
  caseId: string,
  params: { cursor: null | string; includeSync: boolean },
): Promise<Schemas['AccessLogPage']> {
  const { data } = await api.get<Schemas['AccessLogPage']>(`/cases/${caseId}/access-log`, {
    params,
  });
  return data;
}
