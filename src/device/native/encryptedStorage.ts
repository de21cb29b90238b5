import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

import type { EncryptedStorage } from '../types';

const ENCRYPTION_KEY_PATTERN = /^[!-~]{32}$/;

const openedStores = new Map<string, MMKV>();

export const encryptedStorage: EncryptedStorage = {
  eraseStore(storeId) {
    const openedStore = openedStores.get(storeId);
    // deleteMMKV on an opened store crashes the app at the next foreground.
    if (openedStore) {
      openedStore.clearAll();
    } else {
      deleteMMKV(storeId);
    }
  },
  openStore(storeId, encryptionKey) {
    // MMKV stores plain text for an empty key and truncates one of more than 32 bytes.
    if (!ENCRYPTION_KEY_PATTERN.test(encryptionKey)) {
      throw new Error(
        `encryptionKey must be 32 printable ASCII characters, got length ${encryptionKey.length}`,
      );
    }
    const store = createMMKV({
      encryptionKey,
      encryptionType: 'AES-256',
      id: storeId,
      recoveryStrategy: 'recover-on-error',
    });
    openedStores.set(storeId, store);
    return store;
  },
};
