import type { OutboxItem } from '@/sync/outbox';

import { useWorkingSet } from './useWorkingSet';

/** The user's queued work, as applied to the working set. */
export function useOutboxItems(): OutboxItem[] {
  return useWorkingSet().outboxItems;
}
