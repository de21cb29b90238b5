import { getLocales } from 'react-native-localize';

import type { Device } from '../types';

import { BlurCover } from './BlurCover';
import { DateTimePicker } from './DateTimePicker';
import { deepLinks } from './deepLinks';
import { encryptedStorage } from './encryptedStorage';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { locator } from './locator';
import { network } from './network';
import { notifier } from './notifier';
import { permissions } from './permissions';
import { plainStorage } from './plainStorage';
import { QrScanner } from './QrScanner';

export const nativeDevice: Device = {
  BlurCover,
  DateTimePicker,
  deepLinks,
  encryptedStorage,
  getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  keychain,
  lifecycle,
  locator,
  network,
  notifier,
  permissions,
  plainStorage,
  QrScanner,
};
