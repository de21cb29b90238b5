import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/overlay';

/** Asks before a form with unsaved input is left. Call the returned function after saving. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isSavedRef.current) {
      navigation.dispatch(action);
      return;
    }
    void confirm({
      confirmLabel: t('common.discard'),
      isDestructive: true,
      message: t('common.discardChangesMessage'),
      title: t('common.discardChangesTitle'),
    }).then((isConfirmed) => {
      if (isConfirmed) {
        navigation.dispatch(action);
      }
    });
  });

  return () => {
    isSavedRef.current = true;
  };
}
