import { useEffect, useState } from 'react';

import { useSessionController } from './useSession';

/** The number of unsent changes. Available while the app is locked. */
export function useUnsentCount(): number {
  const controller = useSessionController();
  const [unsentCount, setUnsentCount] = useState(0);

  useEffect(() => {
    function updateCount(): void {
      void controller.getUnsentCount().then(setUnsentCount);
    }
    updateCount();
    // A request that was in flight when the app locked can still complete.
    return controller.userSession?.outbox.subscribe(updateCount);
  }, [controller]);

  return unsentCount;
}
