import { type QueryClient, useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/data/client';
import type { CaseContent } from '@/domain/caseForm';
import type { StatusChange } from '@/domain/cases';
import type { CaseFile, Snapshot } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { patchGoal, postCase, postStatusChange, putCase } from '@/data/services/cases';
import { upsertById } from '@/domain/collections';
import { updateSnapshot } from '@/sync/snapshot';

import { useUserSession } from '../session/useSession';

type CaseMutation<Variables> = UseMutationResult<CaseFile, Error, Variables>;

function applyCase(snapshot: Snapshot, caseFile: CaseFile): Snapshot {
  if (caseFile.status !== 'archived') {
    return { ...snapshot, cases: upsertById(snapshot.cases, [caseFile]) };
  }
  return {
    ...snapshot,
    appointments: snapshot.appointments.filter(({ caseId }) => caseId !== caseFile.id),
    cases: snapshot.cases.filter(({ id }) => id !== caseFile.id),
    entries: snapshot.entries.filter(({ caseId }) => caseId !== caseFile.id),
  };
}

async function cacheSavedCase(queryClient: QueryClient, caseFile: CaseFile): Promise<void> {
  const detailKey = queryKeys.case(caseFile.id, 'detail');
  await queryClient.cancelQueries({ queryKey: detailKey });
  queryClient.setQueryData(detailKey, caseFile);
  await updateSnapshot(queryClient, (snapshot) => applyCase(snapshot, caseFile));
  for (const queryKey of [queryKeys.snapshot(), queryKeys.caseLists(), queryKeys.billing()]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

function useCaseMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<CaseFile>,
  onSaved?: () => void,
): CaseMutation<Variables> {
  const { api, queryClient } = useUserSession();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    async onSuccess(caseFile) {
      await cacheSavedCase(queryClient, caseFile);
      onSaved?.();
    },
  });
}

/** baseVersion is the version that the edit is based on, or undefined for a new case. */
export function useSaveCase(
  caseId: string,
  baseVersion: number | undefined,
): CaseMutation<CaseContent> {
  return useCaseMutation((api, content) =>
    baseVersion === undefined
      ? postCase(api, { ...content, id: caseId })
      : putCase(api, caseId, { ...content, version: baseVersion }),
  );
}

/** onSaved also runs if the new status has unmounted the calling component. */
export function useChangeCaseStatus(
  caseId: string,
  onSaved: () => void,
): CaseMutation<StatusChange> {
  return useCaseMutation((api, change) => postStatusChange(api, caseId, change), onSaved);
}

export function useSetGoalAchieved(caseId: string, goalId: string): CaseMutation<boolean> {
  return useCaseMutation((api, achieved) => patchGoal(api, caseId, goalId, { achieved }));
}
