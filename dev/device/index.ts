import { AxiosError, getAdapter } from 'axios';

import type { Device, Network } from '@/device/types';

import { openWebSocket } from '@/device/webSocket';

import { getPhoneState, subscribeToPhone } from '../phoneState';
import { DateTimePicker } from './DateTimePicker';
import { createFile, encodeBase64, encryptedFiles, pickFile, shareFile } from './files';
import { PdfView, PhotoView } from './fileViews';
import { QrScanner } from './QrScanner';
import { SignaturePad } from './SignaturePad';
import { encryptedStorage, keychain, notifier, plainStorage } from './storage';

const sendRequest = getAdapter('xhr');

const network: Network = {
  httpAdapter: (config) =>
    getPhoneState().network === 'online'
      ? sendRequest(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
  openSocket: openWebSocket,
  subscribe(listener) {
    listener(getPhoneState().network === 'online');
    return subscribeToPhone('network', (value) => listener(value === 'online'));
  },
};

// The Escape key stands in for Android's Back button.
const backButtonListeners = new Set<() => void>();
addEventListener('keydown', ({ key }) => {
  if (key === 'Escape') {
    [...backButtonListeners].at(-1)?.();
  }
});

export const previewDevice: Device = {
  BlurCover: () => null,
  createFormFile: createFile,
  DateTimePicker,
  deepLinks: {
    getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
    subscribe: (listener) => subscribeToPhone('link', listener),
  },
  encodeBase64,
  encryptedFiles,
  encryptedStorage,
  getLanguageCodes: () => navigator.languages.map((tag) => tag.slice(0, 2)),
  keychain,
  lifecycle: {
    getStatus: () => getPhoneState().appStatus,
    subscribe: (listener) => subscribeToPhone('appStatus', listener),
    subscribeToBackButton(listener) {
      backButtonListeners.add(listener);
      return () => backButtonListeners.delete(listener);
    },
  },
  locator: {
    async getPosition() {
      const { position } = getPhoneState();
      if (!position) {
        throw new Error('simulated position is null');
      }
      return position;
    },
  },
  network,
  notifier,
  PdfView,
  permissions: {
    check: async (name) => getPhoneState()[name],
    openSettings: async () => alert('Change the setting in the panel beside the phone.'),
    request: async (name) => getPhoneState()[name],
  },
  PhotoView,
  pickFile,
  plainStorage,
  QrScanner,
  shareFile,
  SignaturePad,
};
