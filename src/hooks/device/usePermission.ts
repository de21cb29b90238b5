import { useCallback, useEffect, useState } from 'react';

import type { PermissionName, PermissionState } from '@/device/types';

import { useAppStatus, useDevice } from '@/context/device';

type Permission = {
  openSettings: () => void;
  requestPermission: () => Promise<PermissionState>;
  /** Undefined while loading. Checked again after a visit to Settings. */
  state: PermissionState | undefined;
};

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useDevice();
  const isActive = useAppStatus() === 'active';
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    if (isActive) {
      void permissions.check(name).then(setState);
    }
  }, [isActive, name, permissions]);

  const requestPermission = useCallback(async () => {
    const nextState = await permissions.request(name);
    setState(nextState);
    return nextState;
  }, [name, permissions]);

  return { openSettings: () => void permissions.openSettings(), requestPermission, state };
}
