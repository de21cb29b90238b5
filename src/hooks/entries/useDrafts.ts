import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { EntryDraft } from '@/domain/entryForm';

import { useUserSession } from '../session/useSession';

/** Updates only while the screen is focused, so the editor does not render the screens below it. */
export function useDrafts(): EntryDraft[] {
  const { drafts } = useUserSession();
  const navigation = useNavigation();
  const [focusedDrafts, setFocusedDrafts] = useState(drafts.getAll);

  // useIsFocused would render the calling screen whenever another one opens.
  useEffect(() => {
    function updateDrafts(): void {
      if (navigation.isFocused()) {
        setFocusedDrafts(drafts.getAll());
      }
    }
    updateDrafts();
    const unsubscribeFromFocus = navigation.addListener('focus', updateDrafts);
    const unsubscribeFromDrafts = drafts.subscribe(updateDrafts);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromDrafts();
    };
  }, [drafts, navigation]);

  return focusedDrafts;
}
