import { useTranslation } from 'react-i18next';

import type { EntryDraft } from '@/domain/entryForm';

import { useConfirm } from '@/context/overlay';

import { useUserSession } from '../session/useSession';

/** Returns a function that deletes draft after a confirmation and resolves to whether it did. */
export function useDiscardDraft(): (draft: EntryDraft) => Promise<boolean> {
  const { t } = useTranslation();
  const { drafts } = useUserSession();
  const confirm = useConfirm();

  return async ({ baseVersion, entryId }) => {
    const isConfirmed = await confirm({
      confirmLabel: t('common.discard'),
      isDestructive: true,
      message: t(baseVersion === 0 ? 'entries.discardNewMessage' : 'entries.discardEditMessage'),
      title: t('entries.discardDraftTitle'),
    });
    if (isConfirmed) {
      drafts.delete(entryId);
    }
    return isConfirmed;
  };
}
