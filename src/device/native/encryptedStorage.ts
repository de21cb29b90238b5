import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

import type { EncryptedStorage } from '../types';

const ENCRYPTION_KEY_LENGTH = 32;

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
    // MMKV stores plain text for an empty key and truncates a long one.
    if (encryptionKey.length !== ENCRYPTION_KEY_LENGTH) {
      throw new Error(
        `encryptionKey must have ${ENCRYPTION_KEY_LENGTH} characters, got ${encryptionKey.length}`,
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
