import type { EntryDraft, EntryFormValues } from '@/domain/entryForm';

import { getCurrentInstant } from '@/domain/calendar';
import { enqueueEntry } from '@/sync/entryQueue';

import { useUserSession } from '../session/useSession';
import { useWorkingSet } from '../sync/useWorkingSet';

/** Returns a function that stores the entry in the outbox. It throws if the disk is full. */
export function useSaveEntry(): (draft: EntryDraft, values: EntryFormValues) => void {
  const { outbox } = useUserSession();
  const { user } = useWorkingSet();

  return (draft, values) =>
    enqueueEntry(outbox, {
      ...values,
      deleted: false,
      id: draft.entryId,
      lockReason: null,
      place: values.place || null,
      updatedAt: getCurrentInstant(),
      updatedById: user.id,
      version: draft.baseVersion + 1,
      workerId: draft.workerId,
    });
}
