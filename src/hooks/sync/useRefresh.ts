import { use, useState } from 'react';

import { UserSessionContext } from '../session/useSession';

/** Props for pull to refresh: sends the outbox, then refetches what is on screen. */
export function useRefresh(): { onRefresh: () => void; refreshing: boolean } {
  // Undefined on Today before the first unlock.
  const userSession = use(UserSessionContext);
  const [refreshing, setRefreshing] = useState(false);

  function startRefresh(): void {
    if (userSession) {
      setRefreshing(true);
      void userSession.syncNow().finally(() => setRefreshing(false));
    }
  }

  return { onRefresh: startRefresh, refreshing };
}
