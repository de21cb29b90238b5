import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStoreSelector } from '@/store';

import { usePermission } from '../device/usePermission';
import { useIsConnected } from './useIsConnected';

/** Asks for the notification permission when the calling screen first shows work waiting offline. */
export function useReminderPermissionPrompt(hasPendingChanges: boolean): void {
  const { requestPermission, state } = usePermission('notifications');
  const isConnected = useIsConnected();
  const isFocused = useIsFocused();
  const isUnlocked = useStoreSelector(({ session }) => session.status === 'unlocked');
  const isPromptDue =
    state === 'undetermined' && hasPendingChanges && !isConnected && isFocused && isUnlocked;

  useEffect(() => {
    if (isPromptDue) {
      void requestPermission();
    }
  }, [isPromptDue, requestPermission]);
}
