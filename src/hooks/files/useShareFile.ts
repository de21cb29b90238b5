import { useStore } from 'react-redux';

import type { FileContent } from '@/device/types';
import type { AppStore } from '@/store';

import { useDevice } from '@/context/device';

const useAppStore = useStore.withTypes<AppStore>();

/** Shares a file unless the app locked while it was loading: the share sheet draws above Unlock. */
export function useShareFile(): (file: FileContent) => Promise<void> {
  const { shareFile } = useDevice();
  const store = useAppStore();
  return async (file) => {
    if (store.getState().session.status === 'unlocked') {
      await shareFile(file);
    }
  };
}
