import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import type { EntryDraft } from '@/domain/entryForm';

import { useUserSession } from '../session/useSession';

/** Updates only while the screen is focused, so autosave does not render screens below the editor. */
export function useDrafts(): EntryDraft[] {
  const { drafts } = useUserSession();
  const navigation = useNavigation();
  // useIsFocused would render the calling screen whenever another one opens.
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      const unsubscribeFromDrafts = drafts.subscribe(() => {
        if (navigation.isFocused()) {
          listener();
        }
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromDrafts();
      };
    },
    [drafts, navigation],
  );
  return useSyncExternalStore(subscribe, drafts.getAll);
}
