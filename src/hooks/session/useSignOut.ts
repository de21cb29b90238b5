import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/overlay';

import { useSessionController } from './useSession';

/** Returns a function that names the consequences of signing out and does so once confirmed. */
export function useSignOut(isLastAdmin = false): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const controller = useSessionController();

  return async () => {
    const unsentCount = await controller.getUnsentCount();
    const codeNote = t(isLastAdmin ? 'auth.signOutLastAdmin' : 'auth.signOutNewCode');
    const isConfirmed = await confirm({
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
      message:
        unsentCount > 0
          ? `${t('auth.signOutUnsent', { count: unsentCount })}\n\n${codeNote}`
          : codeNote,
      title: t('auth.signOutTitle'),
    });
    if (isConfirmed) {
      await controller.signOut('manual');
    }
  };
}
