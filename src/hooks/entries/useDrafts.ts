import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@/device/types';
import type { EntryDraft } from '@/domain/entryForm';

import { useUserSession } from '../session/useSession';

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/** Subscribes only while the screen is focused, so autosave does not render screens below the editor. */
export function useDrafts(): EntryDraft[] {
  const { drafts } = useUserSession();
  return useSyncExternalStore(useIsFocused() ? drafts.subscribe : skipSubscription, drafts.getAll);
}
