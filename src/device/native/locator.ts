import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS } from 'react-native-permissions';

import type { Locator } from '../types';

const POSITION_TIMEOUT_MS = 20_000;

Geolocation.setRNConfiguration({ locationProvider: 'android', skipPermissionRequests: true });

export const locator: Locator = {
  async getPosition() {
    // On Android, high accuracy fails at once if only approximate location is granted.
    const enableHighAccuracy =
      Platform.OS === 'ios' ||
      (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === 'granted';
    return new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        (error) => reject(new Error(`getCurrentPosition failed with code ${error.code}`)),
        { enableHighAccuracy, maximumAge: 0, timeout: POSITION_TIMEOUT_MS },
      );
    });
  },
};
