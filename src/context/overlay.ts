import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequiredContext } from './requiredContext';

export type ConfirmOptions = {
  confirmLabel: string;
  isDestructive?: boolean;
  /** Names the effect of confirming. */
  message: string;
  title: string;
};

export type OverlayApi = {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  removeOverlay: (id: string) => void;
  setOverlay: (id: string, content: ReactNode) => void;
};

export const OverlayContext = createContext<OverlayApi | undefined>(undefined);

export function useOverlays(): OverlayApi {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

export function useConfirm(): OverlayApi['confirm'] {
  return useOverlays().confirm;
}

/** Returns a function that asks whether to discard a form's unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      confirmLabel: t('common.discard'),
      isDestructive: true,
      message: t('common.discardChangesMessage'),
      title: t('common.discardChangesTitle'),
    });
}
