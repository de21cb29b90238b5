import type { ComponentProps, ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/molecules';
import { useConfirm } from '@/context/overlay';

type Props = ComponentProps<typeof Sheet> & { hasUnsavedInput: boolean };

/** A Sheet for a form. It asks before it closes with unsaved input. */
export function GuardedSheet({ hasUnsavedInput, onClose, ...sheetProps }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: t('common.discard'),
      isDestructive: true,
      message: t('common.discardChangesMessage'),
      title: t('common.discardChangesTitle'),
    });
    if (isConfirmed) {
      onClose();
    }
  }

  return (
    <Sheet {...sheetProps} onClose={hasUnsavedInput ? () => void confirmDiscard() : onClose} />
  );
}
