import type { EncryptedStorage, PlainStorage } from '@/device/types';

/** Reproduces MMKV: a wrong key opens a store as empty, and a write then destroys its content. */
export class FakeEncryptedStorage implements EncryptedStorage {
  isDiskFull = false;
  readonly stores = new Map<string, { encryptionKey: string; values: Map<string, string> }>();

  eraseStore = (storeId: string) => {
    this.stores.get(storeId)?.values.clear();
  };

  openStore = (storeId: string, encryptionKey: string) => {
    const store = this.stores.get(storeId);
    const values =
      store?.encryptionKey === encryptionKey ? store.values : new Map<string, string>();
    return {
      getAllKeys: () => [...values.keys()],
      getString: (key: string) => values.get(key),
      remove: (key: string) => values.delete(key),
      set: (key: string, value: string) => {
        if (this.isDiskFull) {
          throw new Error(`cannot write key ${key}: disk is full`);
        }
        this.stores.set(storeId, { encryptionKey, values: values.set(key, value) });
      },
    };
  };

  /** Returns all values of the stores whose id starts with storeIdPrefix, as one string. */
  dumpStores(storeIdPrefix: string) {
    return [...this.stores]
      .flatMap(([storeId, { values }]) =>
        storeId.startsWith(storeIdPrefix) ? [...values.values()] : [],
      )
      .join('\n');
  }
}

export class FakePlainStorage implements PlainStorage {
  readonly values = new Map<string, string>();

  getItem = async (key: string) => this.values.get(key) ?? null;
  removeItem = async (key: string) => void this.values.delete(key);
  setItem = async (key: string, value: string) => void this.values.set(key, value);
}
