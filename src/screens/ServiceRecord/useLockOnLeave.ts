import { useEffect } from 'react';

import { useSessionController } from '@/hooks/session/useSession';
import { useStackNavigation } from '@/navigation/useStackNavigation';

/** Locks the app when the screen is removed or another one covers it, as a deep link does. */
export function useLockOnLeave(): void {
  const controller = useSessionController();
  const navigation = useStackNavigation();

  useEffect(() => {
    const subscriptions = [
      navigation.addListener('beforeRemove', () => controller.lockApp()),
      navigation.addListener('blur', () => controller.lockApp()),
    ];
    // Swipe-back would reveal the case file before any event, and a stroke could trigger it.
    navigation.setOptions({ gestureEnabled: false });
    return () => {
      for (const unsubscribe of subscriptions) {
        unsubscribe();
      }
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [controller, navigation]);
}
