import { useState } from 'react';

import { findNearestSite, type SiteDistance } from '@/domain/siteMatching';

import { usePermission } from '../device/usePermission';
import { usePosition } from '../device/usePosition';
import { useWorkingSet } from '../sync/useWorkingSet';
import { useClockActions } from './useClockActions';

export type LocationClockIn = {
  isDenied: boolean;
  isLocating: boolean;
  isUnavailable: boolean;
  /** The nearest site, if the last position was outside every radius. */
  missedSite: SiteDistance | undefined;
  openSettings: () => void;
  startClockIn: () => Promise<void>;
};

export function useLocationClockIn(): LocationClockIn {
  const { sites } = useWorkingSet();
  const { recordClockIn } = useClockActions();
  const { openSettings, requestPermission, state } = usePermission('location');
  const { requestPosition, status } = usePosition();
  const [missedSite, setMissedSite] = useState<SiteDistance>();

  async function startClockIn(): Promise<void> {
    setMissedSite(undefined);
    if ((await requestPermission()) !== 'granted') {
      return;
    }
    const position = await requestPosition();
    if (!position) {
      return;
    }
    const nearestSite = findNearestSite(sites, position);
    if (nearestSite?.isInside) {
      recordClockIn(nearestSite.site, { ...position, method: 'location' });
    } else {
      setMissedSite(nearestSite);
    }
  }

  return {
    isDenied: state === 'denied',
    isLocating: status === 'locating',
    isUnavailable: status === 'unavailable',
    missedSite,
    openSettings,
    startClockIn,
  };
}
