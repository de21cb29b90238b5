import { getLocales } from 'react-native-localize';
import { fromByteArray } from 'react-native-quick-base64';

import type { Device } from '../types';

import { buildDataUri } from '../dataUri';
import { BlurCover } from './BlurCover';
import { DateTimePicker } from './DateTimePicker';
import { deepLinks } from './deepLinks';
import { encryptedFiles } from './encryptedFiles';
import { encryptedStorage } from './encryptedStorage';
import { pickFile } from './filePicker';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { locator } from './locator';
import { network } from './network';
import { notifier } from './notifier';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { PhotoView } from './PhotoView';
import { plainStorage } from './plainStorage';
import { QrScanner } from './QrScanner';
import { shareFile } from './sharing';
import { SignaturePad } from './SignaturePad';

export const nativeDevice: Device = {
  BlurCover,
  // React Native's FormData takes this object in place of a Blob.
  createFormFile: (file) =>
    ({
      name: file.fileName,
      type: file.contentType,
      uri: buildDataUri(file),
    }) as unknown as Blob,
  DateTimePicker,
  deepLinks,
  encodeBase64: (content) => fromByteArray(new Uint8Array(content)),
  encryptedFiles,
  encryptedStorage,
  getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
  keychain,
  lifecycle,
  locator,
  network,
  notifier,
  PdfView,
  permissions,
  PhotoView,
  pickFile,
  plainStorage,
  QrScanner,
  shareFile,
  SignaturePad,
};
