import { useState } from 'react';

import type { Coordinates } from '@/domain/coordinates';

import { useDevice } from '@/context/device';

type PositionRequest = {
  /** Resolves to undefined if status becomes `denied` or `unavailable`. */
  requestPosition: () => Promise<Coordinates | undefined>;
  status: 'denied' | 'idle' | 'locating' | 'unavailable';
};

export function usePosition(): PositionRequest {
  const { locator, permissions } = useDevice();
  const [status, setStatus] = useState<PositionRequest['status']>('idle');

  async function requestPosition(): Promise<Coordinates | undefined> {
    setStatus('locating');
    if ((await permissions.request('location')) !== 'granted') {
      setStatus('denied');
      return undefined;
    }
    const position = await locator.getPosition().catch(() => undefined);
    setStatus(position ? 'idle' : 'unavailable');
    return position;
  }

  return { requestPosition, status };
}
