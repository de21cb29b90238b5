import type { Schemas } from '@/domain/types';

import { type ApiClient, requireAcknowledgement } from '../client';

/** A member's id, which only managers may pass, or undefined for the signed-in user. */
type MemberId = string | undefined;

function buildMemberPath(memberId: MemberId): string {
  return memberId ? `/members/${memberId}` : '/me';
}

export async function postClockEvent(
  api: ApiClient,
  event: Schemas['ClockEventRequest'],
): Promise<Schemas['ClockState']> {
  const { data } = await api.post<Schemas['ClockEventResponse']>('/clock-events', event);
  return requireAcknowledgement(data, event.id).clock;
}

export async function putWorkSession(
  api: ApiClient,
  workSessionId: string,
  request: Schemas['WorkSessionRequest'],
): Promise<void> {
  const { data } = await api.put<Schemas['WorkSessionResponse']>(
    `/work-sessions/${workSessionId}`,
    request,
  );
  requireAcknowledgement(data, workSessionId);
}

export async function removeWorkSession(
  api: ApiClient,
  workSessionId: string,
  reason: string,
): Promise<void> {
  await api.post(`/work-sessions/${workSessionId}/remove`, { reason });
}

export async function fetchTimeAccount(
  api: ApiClient,
  memberId: MemberId,
  month: string,
): Promise<Schemas['TimeAccountResponse']> {
  const { data } = await api.get<Schemas['TimeAccountResponse']>(
    `${buildMemberPath(memberId)}/time-account`,
    { params: { month } },
  );
  return data;
}

export async function fetchWorkerHours(
  api: ApiClient,
  memberId: MemberId,
  month: string,
): Promise<Schemas['CaseHoursResponse']> {
  const { data } = await api.get<Schemas['CaseHoursResponse']>(
    `${buildMemberPath(memberId)}/hours`,
    { params: { month } },
  );
  return data;
}

export async function fetchAbsences(
  api: ApiClient,
  memberId: MemberId,
): Promise<Schemas['AbsenceResponse'][]> {
  if (memberId) {
    const { data } = await api.get<Schemas['MemberResponse']>(`/members/${memberId}`);
    return data.absences;
  }
  const { data } = await api.get<Schemas['AbsenceList']>('/me/absences');
  return data.items;
}

export async function postAbsence(
  api: ApiClient,
  userId: string,
  request: Schemas['AbsenceRequest'],
): Promise<void> {
  await api.post(`/members/${userId}/absences`, request);
}

export async function deleteAbsence(
  api: ApiClient,
  userId: string,
  absenceId: string,
): Promise<void> {
  await api.delete(`/members/${userId}/absences/${absenceId}`);
}
