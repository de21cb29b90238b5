import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from '@/context/overlay';

/** Asks before a form with unsaved input is left. Call the returned function after saving. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isSavedRef.current) {
      navigation.dispatch(action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) {
        navigation.dispatch(action);
      }
    });
  });

  return () => {
    isSavedRef.current = true;
  };
}
