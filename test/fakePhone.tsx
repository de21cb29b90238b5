import { AxiosError } from 'axios';
import { useEffect } from 'react';
import { TextInput, View } from 'react-native';

import type {
  AppStatus,
  Device,
  FileContent,
  PermissionName,
  PermissionState,
  PickedFile,
  UnlockMethod,
} from '@/device/types';
import type { Coordinates } from '@/domain/coordinates';

import type { FakeApi } from './fakeApi';

import { FakeEncryptedFiles } from './fakeFiles';
import { FakeNotifier } from './fakeNotifier';
import { FakeEncryptedStorage, FakePlainStorage } from './fakeStorage';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit(value: Value) {
      for (const listener of new Set(listeners)) {
        listener(value);
      }
    },
    listeners,
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type FakePhone = ReturnType<typeof createFakePhone>;

/** A phone whose storage outlives the app. Tests change its fields and pass `device` to the app. */
export function createFakePhone(api: FakeApi) {
  const appStatusEvents = createEmitter<AppStatus>();
  const backButtonEvents = createEmitter<undefined>();
  const connectivityEvents = createEmitter<boolean>();
  const linkEvents = createEmitter<string>();
  const pickerEvents = createEmitter<null | PickedFile>();
  const signatureEvents = createEmitter<string>();
  const scanEvents = createEmitter<string>();

  const phone = {
    appStatus: 'active' as AppStatus,
    /** Closes the open picker with a result of `buildPickedFile`, or with null to cancel. */
    closePicker: pickerEvents.emit,
    drawSignature: () => signatureEvents.emit(btoa('signature')),
    encryptedFiles: new FakeEncryptedFiles(),
    encryptedStorage: new FakeEncryptedStorage(),
    isConnected: true,
    languageCodes: ['en'],
    notifier: new FakeNotifier(),
    openLink: linkEvents.emit,
    permissions: { camera: 'granted', location: 'granted', notifications: 'granted' } as Record<
      PermissionName,
      PermissionState
    >,
    plainStorage: new FakePlainStorage(),
    position: { lat: 51.5256, lng: 7.4592 } as Coordinates | null,
    pressBackButton: () => [...backButtonEvents.listeners].at(-1)?.(undefined),
    scanCode: scanEvents.emit,
    secret: undefined as string | undefined,
    setAppStatus(status: AppStatus) {
      phone.appStatus = status;
      appStatusEvents.emit(status);
    },
    setConnected(isConnected: boolean) {
      phone.isConnected = isConnected;
      connectivityEvents.emit(isConnected);
    },
    sharedFiles: [] as FileContent[],
    unlockMethod: 'face' as null | UnlockMethod,
    unlockPromptCount: 0,
    unlockResult: 'success' as 'cancelled' | 'failed' | 'success',
  };

  const device: Device = {
    BlurCover: () => null,
    createFormFile: ({ base64, contentType, fileName }) =>
      new File([Buffer.from(base64, 'base64')], fileName, { type: contentType }),
    DateTimePicker: ({ onConfirm, value }) => (
      <TextInput onChangeText={onConfirm} testID="date-time-picker" value={value} />
    ),
    deepLinks: { getInitialUrl: async () => null, subscribe: linkEvents.subscribe },
    encodeBase64: (content) => Buffer.from(content).toString('base64'),
    encryptedFiles: phone.encryptedFiles,
    encryptedStorage: phone.encryptedStorage,
    getLanguageCodes: () => phone.languageCodes,
    keychain: {
      async deleteSecret() {
        phone.secret = undefined;
      },
      getUnlockMethod: async () => phone.unlockMethod,
      async readSecret() {
        // On Android, a prompt that is requested in the background never returns.
        if (phone.appStatus === 'background') {
          return new Promise(() => undefined);
        }
        phone.unlockPromptCount += 1;
        return phone.secret === undefined
          ? { status: 'missing' }
          : { secret: phone.secret, status: phone.unlockResult };
      },
      async writeSecret(secret) {
        if (phone.unlockResult !== 'success') {
          throw new Error(`prompt result is ${phone.unlockResult}`);
        }
        phone.secret = secret;
      },
    },
    lifecycle: {
      getStatus: () => phone.appStatus,
      subscribe: appStatusEvents.subscribe,
      subscribeToBackButton: backButtonEvents.subscribe,
    },
    locator: {
      getPosition: () =>
        phone.position
          ? Promise.resolve(phone.position)
          : Promise.reject(new Error('position timeout')),
    },
    network: {
      httpAdapter: (config) =>
        phone.isConnected
          ? api.handleRequest(config)
          : Promise.reject(new AxiosError('Network Error')),
      openSocket: api.openSocket,
      subscribe(listener) {
        listener(phone.isConnected);
        return connectivityEvents.subscribe(listener);
      },
    },
    notifier: phone.notifier,
    PdfView: ({ file }) => <View aria-label={file.fileName} testID="pdf-view" />,
    permissions: {
      check: async (name) => phone.permissions[name],
      openSettings: jest.fn(),
      request: async (name) => phone.permissions[name],
    },
    PhotoView: ({ file }) => <View aria-label={file.fileName} testID="photo-view" />,
    pickFile: () => new Promise((resolve) => pickerEvents.subscribe(resolve)),
    plainStorage: phone.plainStorage,
    QrScanner({ onScan }) {
      useEffect(() => scanEvents.subscribe(onScan), [onScan]);
      return <View testID="qr-scanner" />;
    },
    async shareFile(file) {
      phone.sharedFiles.push(file);
    },
    SignaturePad({ onChange }) {
      useEffect(() => signatureEvents.subscribe(onChange), [onChange]);
      return <View testID="signature-pad" />;
    },
  };

  return Object.assign(phone, { device });
}
