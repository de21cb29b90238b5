import { createContext, useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import type { AppStatus, Device } from '@/device/types';

import { useRequiredContext } from './requiredContext';

export const DeviceContext = createContext<Device | undefined>(undefined);

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}

export function useAppStatus(): AppStatus {
  const { lifecycle } = useDevice();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.getStatus);
}

export function useAppStatusListener(listener: (status: AppStatus) => void): void {
  const { lifecycle } = useDevice();
  const handleStatus = useEffectEvent(listener);
  useEffect(() => lifecycle.subscribe((status) => handleStatus(status)), [lifecycle]);
}

/** Consumes Android's Back button while the calling component is mounted. */
export function useBackButton(listener: () => void): void {
  const { lifecycle } = useDevice();
  const handlePress = useEffectEvent(listener);
  useEffect(() => lifecycle.subscribeToBackButton(() => handlePress()), [lifecycle]);
}
