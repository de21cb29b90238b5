import type { CaseFile, Member } from './types';

export type StatusChange = 'archive' | 'close' | 'reopen' | 'restore';

type CaseMembers = Pick<CaseFile, 'assignedWorkerIds' | 'caseLeadId'>;

export function listMemberIds({ assignedWorkerIds, caseLeadId }: CaseMembers): string[] {
  return [...new Set([caseLeadId, ...assignedWorkerIds])];
}

export function findRemovedMemberIds(previous: CaseMembers, next: CaseMembers): string[] {
  const remainingIds = listMemberIds(next);
  return listMemberIds(previous).filter((id) => !remainingIds.includes(id));
}

export function joinMemberNames(memberIds: string[], membersById: Map<string, Member>): string {
  return memberIds.flatMap((id) => membersById.get(id)?.displayName ?? []).join(', ');
}
