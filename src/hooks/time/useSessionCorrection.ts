import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { queryKeys } from '@/data/queryKeys';
import { putWorkSession, removeWorkSession } from '@/data/services/time';
import { resolveSessionTimes, type WorkSessionFormValues } from '@/domain/workSessionForm';
import { discardSessionEvents } from '@/sync/clockQueue';

import { useUserSession } from '../session/useSession';

type SessionCorrection = {
  /** Takes the reason. */
  removeMutation: UseMutationResult<void, Error, string>;
  saveMutation: UseMutationResult<void, Error, WorkSessionFormValues>;
};

export function useSessionCorrection(userId: string, workSessionId: string): SessionCorrection {
  const { api, outbox, queryClient } = useUserSession();

  async function handleSuccess(): Promise<void> {
    // A correction states all times of the session, so it supersedes the queued events.
    discardSessionEvents(outbox, workSessionId);
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: queryKeys.snapshot() }),
      queryClient.invalidateQueries({ queryKey: queryKeys.time() }),
    ]);
  }

  const saveMutation = useMutation({
    mutationFn: (values: WorkSessionFormValues) =>
      putWorkSession(api, workSessionId, {
        ...resolveSessionTimes(values),
        reason: values.reason,
        userId,
      }),
    onSuccess: handleSuccess,
  });
  const removeMutation = useMutation({
    mutationFn: (reason: string) => removeWorkSession(api, workSessionId, reason),
    onSuccess: handleSuccess,
  });
  return { removeMutation, saveMutation };
}
