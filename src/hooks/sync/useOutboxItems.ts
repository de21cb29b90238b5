import { useSyncExternalStore } from 'react';

import type { OutboxItem } from '@/sync/outbox';

import { useUserSession } from '../session/useSession';

export function useOutboxItems(): OutboxItem[] {
  const { outbox } = useUserSession();
  return useSyncExternalStore(outbox.subscribe, outbox.getAll);
}
