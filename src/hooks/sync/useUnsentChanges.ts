import { useMemo } from 'react';

import { OVERDUE_AFTER_MS, selectUnsentChanges, type UnsentChange } from '@/sync/unsentChanges';

import { useNow } from '../device/useNow';
import { useOutboxItems } from './useOutboxItems';

type UnsentChanges = {
  /** Whether the oldest of pendingChanges has been waiting for four hours. */
  isOverdue: boolean;
  pendingChanges: UnsentChange[];
  /** Failed and conflicting changes, which wait for the user. */
  refusedChanges: UnsentChange[];
};

export function useUnsentChanges(): UnsentChanges {
  const items = useOutboxItems();
  const now = useNow();
  return useMemo(() => {
    const changes = selectUnsentChanges(items);
    const pendingChanges = changes.filter(({ state }) => state === 'pending');
    const ageMs = Date.parse(now) - Date.parse(pendingChanges[0]?.createdAt ?? now);
    return {
      isOverdue: ageMs >= OVERDUE_AFTER_MS,
      pendingChanges,
      refusedChanges: changes.filter(({ state }) => state !== 'pending'),
    };
  }, [items, now]);
}
