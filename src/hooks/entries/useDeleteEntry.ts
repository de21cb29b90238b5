import type { Entry } from '@/domain/types';

import { getCurrentInstant } from '@/domain/calendar';
import { enqueueEntry } from '@/sync/entryQueue';

import { useUserSession } from '../session/useSession';
import { useWorkingSet } from '../sync/useWorkingSet';

/** Returns a function that queues the deletion and removes the draft. It throws if the disk is full. */
export function useDeleteEntry(): (entry: Entry) => void {
  const { drafts, outbox } = useUserSession();
  const { user } = useWorkingSet();

  return (entry) => {
    enqueueEntry(outbox, {
      ...entry,
      deleted: true,
      updatedAt: getCurrentInstant(),
      updatedById: user.id,
      version: entry.version + 1,
    });
    drafts.delete(entry.id);
  };
}
