// Stand-ins on localStorage. Nothing here is encrypted, so the preview is for demo data only.
import type { EncryptedStorage, Keychain, Notifier, PlainStorage } from '@/device/types';

import { getPhoneState } from '../phoneState';

function listStoreKeys(storeId: string): string[] {
  const prefix = `${storeId}/`;
  return Object.keys(localStorage)
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}

export const encryptedStorage: EncryptedStorage = {
  eraseStore(storeId) {
    for (const key of listStoreKeys(storeId)) {
      localStorage.removeItem(`${storeId}/${key}`);
    }
  },
  openStore: (storeId) => ({
    getAllKeys: () => listStoreKeys(storeId),
    getString: (key) => localStorage.getItem(`${storeId}/${key}`) ?? undefined,
    remove: (key) => localStorage.removeItem(`${storeId}/${key}`),
    set: (key, value) => localStorage.setItem(`${storeId}/${key}`, value),
  }),
};

export const plainStorage: PlainStorage = {
  getItem: async (key) => localStorage.getItem(`plain/${key}`),
  removeItem: async (key) => localStorage.removeItem(`plain/${key}`),
  setItem: async (key, value) => localStorage.setItem(`plain/${key}`, value),
};

export const keychain: Keychain = {
  deleteSecret: async () => localStorage.removeItem('keychain'),
  async getUnlockMethod() {
    const { unlockMethod } = getPhoneState();
    return unlockMethod === 'none' ? null : unlockMethod;
  },
  async readSecret() {
    const secret = localStorage.getItem('keychain');
    const status = getPhoneState().unlockResult;
    if (secret === null) {
      return { status: 'missing' };
    }
    return status === 'success' ? { secret, status } : { status };
  },
  writeSecret: async (secret) => localStorage.setItem('keychain', secret),
};

export const notifier: Notifier = {
  cancel: async (id) => localStorage.removeItem(`notification/${id}`),
  schedule: async (notification) =>
    localStorage.setItem(`notification/${notification.id}`, JSON.stringify(notification)),
};
