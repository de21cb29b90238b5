import { useState } from 'react';

import { useUserSession } from '../session/useSession';

/** Props for pull to refresh: sends the outbox, then refetches what is on screen. */
export function useRefresh(): { onRefresh: () => void; refreshing: boolean } {
  const { syncNow } = useUserSession();
  const [refreshing, setRefreshing] = useState(false);

  function startRefresh(): void {
    setRefreshing(true);
    void syncNow().finally(() => setRefreshing(false));
  }

  return { onRefresh: startRefresh, refreshing };
}
