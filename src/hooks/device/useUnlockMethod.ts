import { useEffect, useState } from 'react';

import type { UnlockMethod } from '@/device/types';

import { useAppStatus, useDevice } from '@/context/device';

/** Undefined while loading, null without a device passcode. Checked again after a visit to Settings. */
export function useUnlockMethod(): null | undefined | UnlockMethod {
  const { keychain } = useDevice();
  const isActive = useAppStatus() === 'active';
  const [method, setMethod] = useState<null | UnlockMethod>();

  useEffect(() => {
    if (isActive) {
      void keychain.getUnlockMethod().then(setMethod);
    }
  }, [isActive, keychain]);

  return method;
}
