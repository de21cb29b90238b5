import type { ComponentProps, ReactNode } from 'react';

import { Sheet } from '@/components/molecules';
import { useConfirmDiscard } from '@/context/overlay';

type Props = ComponentProps<typeof Sheet> & { hasUnsavedInput: boolean };

/** A Sheet for a form. It asks before it closes with unsaved input. */
export function GuardedSheet({ hasUnsavedInput, onClose, ...sheetProps }: Props): ReactNode {
  const confirmDiscard = useConfirmDiscard();

  async function closeIfConfirmed(): Promise<void> {
    const isConfirmed = await confirmDiscard();
    if (isConfirmed) {
      onClose();
    }
  }

  return (
    <Sheet {...sheetProps} onClose={hasUnsavedInput ? () => void closeIfConfirmed() : onClose} />
  );
}
