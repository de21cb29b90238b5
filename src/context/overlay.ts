import { createContext, type ReactNode } from 'react';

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
