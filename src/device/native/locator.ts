import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS } from 'react-native-permissions';

import type { Locator } from '../types';

const POSITION_TIMEOUT_MS = 20_000;
/** A fix at least this accurate ends the search. A site's default radius is 150 m. */
const TARGET_ACCURACY_M = 100;
const MAX_FIX_AGE_MS = 10_000;

Geolocation.setRNConfiguration({ locationProvider: 'android', skipPermissionRequests: true });

// On iOS, getCurrentPosition returns Core Location's cached fix, whatever its age and maximumAge.
function getIosFix(): Promise<GeolocationResponse> {
  return new Promise((resolve, reject) => {
    let latestFix: GeolocationResponse | undefined;

    function endSearch(): void {
      clearTimeout(timeoutId);
      Geolocation.clearWatch(watchId);
      if (latestFix) {
        resolve(latestFix);
      } else {
        reject(new Error(`watchPosition returned no fix within ${POSITION_TIMEOUT_MS} ms`));
      }
    }

    function handleFix(fix: GeolocationResponse): void {
      if (Date.now() - fix.timestamp > MAX_FIX_AGE_MS) {
        return;
      }
      latestFix = fix;
      if (fix.coords.accuracy <= TARGET_ACCURACY_M) {
        endSearch();
      }
    }

    const timeoutId = setTimeout(endSearch, POSITION_TIMEOUT_MS);
    // No error callback: Core Location reports transient errors and continues to search.
    const watchId = Geolocation.watchPosition(handleFix, undefined, {
      distanceFilter: 0,
      enableHighAccuracy: true,
    });
  });
}

function getProviderFix(provider: 'gps' | 'network'): Promise<GeolocationResponse> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      resolve,
      (error) => reject(new Error(`provider ${provider} failed with code ${error.code}`)),
      { enableHighAccuracy: provider === 'gps', maximumAge: 0, timeout: POSITION_TIMEOUT_MS },
    );
  });
}

async function getAndroidFix(): Promise<GeolocationResponse> {
  // The GPS provider fails at once if only approximate location is granted.
  if ((await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) !== 'granted') {
    return getProviderFix('network');
  }
  // GPS often has no fix indoors, and the network provider has none without a connection.
  const gpsFix = getProviderFix('gps');
  const networkFix = getProviderFix('network').then((fix) =>
    fix.coords.accuracy <= TARGET_ACCURACY_M ? fix : gpsFix.catch(() => fix),
  );
  return Promise.any([gpsFix, networkFix]);
}

export const locator: Locator = {
  async getPosition() {
    const { coords } = await (Platform.OS === 'ios' ? getIosFix() : getAndroidFix());
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
