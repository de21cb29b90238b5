import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { Coordinates } from '@/domain/coordinates';

export type Unsubscribe = () => void;

/** `inactive`: a system dialog or the app switcher covers the app. It does not lock. */
export type AppStatus = 'active' | 'background' | 'inactive';

export type AppLifecycle = {
  getStatus: () => AppStatus;
  subscribe: (listener: (status: AppStatus) => void) => Unsubscribe;
  /** Consumes Android's Back button while subscribed. The latest listener takes precedence. */
  subscribeToBackButton: (listener: () => void) => Unsubscribe;
};

export type SocketListeners = {
  onClose: (code: number | undefined) => void;
  onMessage: (data: string) => void;
  onOpen: () => void;
};

export type Socket = { close: () => void; send: (data: string) => void };

export type Network = {
  httpAdapter: AxiosAdapter;
  openSocket: (url: string, listeners: SocketListeners) => Socket;
  /** Calls listener with the current state, then on every change. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
};

export type UnlockMethod = 'face' | 'fingerprint' | 'passcode';

export type KeychainReadResult =
  { secret: string; status: 'success' } | { status: 'cancelled' | 'failed' | 'missing' };

/** One secret, released only after a biometric or passcode check. */
export type Keychain = {
  deleteSecret: () => Promise<void>;
  /** Resolves to null if the device has no passcode. */
  getUnlockMethod: () => Promise<null | UnlockMethod>;
  readSecret: (promptTitle: string) => Promise<KeychainReadResult>;
  /** Rejects if the user cancels the prompt that Android shows. */
  writeSecret: (secret: string, promptTitle: string) => Promise<void>;
};

export type KeyValueStore = {
  getAllKeys: () => string[];
  getString: (key: string) => string | undefined;
  remove: (key: string) => void;
  /** Throws if the disk is full. */
  set: (key: string, value: string) => void;
};

export type EncryptedStorage = {
  /** Needs no key, so that a locked app can sign out. */
  eraseStore: (storeId: string) => void;
  openStore: (storeId: string, encryptionKey: string) => KeyValueStore;
};

/** Unencrypted: for ids and preferences only. */
export type PlainStorage = {
  getItem: (key: string) => Promise<null | string>;
  removeItem: (key: string) => Promise<void>;
  setItem: (key: string, value: string) => Promise<void>;
};

export type PermissionName = 'camera' | 'location' | 'notifications';
export type PermissionState = 'denied' | 'granted' | 'undetermined';

export type Permissions = {
  check: (name: PermissionName) => Promise<PermissionState>;
  openSettings: () => Promise<void>;
  request: (name: PermissionName) => Promise<PermissionState>;
};

export type Locator = {
  /** Takes one new fix. Rejects if none arrives within 20 s. */
  getPosition: () => Promise<Coordinates>;
};

/** Shown on the lock screen, so it never contains case data. */
export type LocalNotification = { body: string; id: string; timestampMs: number; title: string };

export type Notifier = {
  cancel: (id: string) => Promise<void>;
  /** Replaces a notification with the same id. A timestampMs in the past is ignored. */
  schedule: (notification: LocalNotification) => Promise<void>;
};

export type DeepLinks = {
  getInitialUrl: () => Promise<null | string>;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
};

export type QrScannerProps = {
  /** Called for every camera frame that contains a code. */
  onScan: (value: string) => void;
};

export type DateTimePickerProps = {
  label: string;
  maximumDate?: string;
  mode: 'date' | 'time';
  onCancel: () => void;
  onConfirm: (value: string) => void;
  /** `YYYY-MM-DD` or `HH:mm`, depending on mode. */
  value: string;
};

export type FileContent = { base64: string; contentType: string; fileName: string };

export type FileSource = 'camera' | 'document' | 'library';

/** An unencrypted copy of what the user picked. The caller must delete it. */
export type PickedFile = {
  deleteCopy: () => Promise<void>;
  /** Null for a photo, whose name the picker generates. */
  fileName: null | string;
  readBase64: () => Promise<string>;
  sizeBytes: number;
};

/** The content of queued attachments, each encrypted with its own key. */
export type EncryptedFiles = {
  deleteFile: (fileId: string) => Promise<void>;
  /** Resolves to the base64 content, or to null if the file is missing or corrupt. */
  readFile: (fileId: string, encryptionKey: string) => Promise<null | string>;
  /** Resolves to the new encryption key. Rejects if the disk is full. */
  writeFile: (fileId: string, base64: string) => Promise<string>;
};

export type FileViewProps = { file: FileContent; onError: () => void };

export type SignaturePadProps = {
  inkColor: string;
  /** Called after each stroke with the whole drawing, and with null if the drawing was lost. */
  onChange: (pngBase64: null | string) => void;
  paperColor: string;
};

/** Every native capability. The entry point passes the implementation to `<App>`. */
export type Device = {
  BlurCover: ComponentType;
  /** Returns the value that this platform's FormData accepts as a file part. */
  createFormFile: (file: FileContent) => Blob;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  deepLinks: DeepLinks;
  encodeBase64: (content: ArrayBuffer) => string;
  encryptedFiles: EncryptedFiles;
  encryptedStorage: EncryptedStorage;
  getLanguageCodes: () => string[];
  keychain: Keychain;
  lifecycle: AppLifecycle;
  locator: Locator;
  network: Network;
  notifier: Notifier;
  PdfView: ComponentType<FileViewProps>;
  permissions: Permissions;
  PhotoView: ComponentType<FileViewProps>;
  /** Resolves to null if the user cancels. The camera needs its permission first. */
  pickFile: (source: FileSource) => Promise<null | PickedFile>;
  plainStorage: PlainStorage;
  QrScanner: ComponentType<QrScannerProps>;
  /** Opens the share sheet. Also resolves if the user cancels. */
  shareFile: (file: FileContent) => Promise<void>;
  SignaturePad: ComponentType<SignaturePadProps>;
};
