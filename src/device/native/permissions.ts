import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionName, Permissions } from '../types';

import { runSystemPrompt } from './lifecycle';
import { plainStorage } from './plainStorage';

const PLATFORM_PERMISSIONS: Record<'camera' | 'location', Permission[]> =
  Platform.OS === 'ios'
    ? { camera: [PERMISSIONS.IOS.CAMERA], location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE] }
    : {
        camera: [PERMISSIONS.ANDROID.CAMERA],
        location: [
          PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
          PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        ],
      };

async function checkStatuses(name: PermissionName): Promise<PermissionStatus[]> {
  if (name === 'notifications') {
    const { status } = await checkNotifications();
    return [status];
  }
  return Object.values(await checkMultiple(PLATFORM_PERMISSIONS[name]));
}

async function requestStatuses(name: PermissionName): Promise<PermissionStatus[]> {
  if (name === 'notifications') {
    const { status } = await requestNotifications(['alert', 'sound']);
    return [status];
  }
  return Object.values(await requestMultiple(PLATFORM_PERMISSIONS[name]));
}

// Android's check does not distinguish a denial from a permission that was never requested.
function buildDenialKey(name: PermissionName): string {
  return `permission-denied.${name}`;
}

export const permissions: Permissions = {
  async check(name) {
    const statuses = await checkStatuses(name);
    if (statuses.includes('granted')) {
      // Granted in Settings. If the grant expires, the permission can be requested again.
      await plainStorage.removeItem(buildDenialKey(name));
      return 'granted';
    }
    const wasDenied =
      Platform.OS === 'android' && (await plainStorage.getItem(buildDenialKey(name))) !== null;
    // In react-native-permissions, `denied` means that the permission can still be requested.
    return statuses.includes('denied') && !wasDenied ? 'undetermined' : 'denied';
  },
  openSettings: () => openSettings('application'),
  async request(name) {
    const statuses = await runSystemPrompt(() => requestStatuses(name));
    if (statuses.includes('granted')) {
      await plainStorage.removeItem(buildDenialKey(name));
      return 'granted';
    }
    await plainStorage.setItem(buildDenialKey(name), 'true');
    return 'denied';
  },
};
