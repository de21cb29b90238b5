import { useState, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';

import type { OutboxItem } from '@/sync/outbox';

import { isUserItem } from '@/sync/unsentChanges';

import { useUserSession } from '../session/useSession';
import { useWorkingSet } from './useWorkingSet';

/** Returns the same array while only access-log reports change, which no screen shows. */
export function useOutboxSubscription(): OutboxItem[] {
  const { outbox } = useUserSession();
  const items = useSyncExternalStore(outbox.subscribe, outbox.getAll).filter((item) =>
    isUserItem(item),
  );
  const [stableItems, setStableItems] = useState(items);
  if (shallowEqual(items, stableItems)) {
    return stableItems;
  }
  setStableItems(items);
  return items;
}

/** The user's queued work, as applied to the working set. */
export function useOutboxItems(): OutboxItem[] {
  return useWorkingSet().outboxItems;
}
