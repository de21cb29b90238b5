import type { KeyValueStore } from '@/device/types';

const FORMAT_VERSION_KEY = 'format-version';
const FORMAT_VERSION = '1';

/** JSON records in an encrypted store, one per key, so that a write never touches another record. */
export class RecordStore<Value> {
  private readonly store: KeyValueStore;

  constructor(store: KeyValueStore) {
    this.store = store;
  }

  /** Skips a corrupt record, which would otherwise make all others unreachable. */
  readAll(): [key: string, value: Value][] {
    return this.store
      .getAllKeys()
      .filter((key) => key !== FORMAT_VERSION_KEY)
      .flatMap((key): [string, Value][] => {
        try {
          return [[key, JSON.parse(this.store.getString(key) ?? '') as Value]];
        } catch {
          return [];
        }
      });
  }

  remove(key: string): void {
    this.store.remove(key);
  }

  /** Throws if the disk is full. */
  write(key: string, value: Value): void {
    if (this.store.getString(FORMAT_VERSION_KEY) === undefined) {
      this.store.set(FORMAT_VERSION_KEY, FORMAT_VERSION);
    }
    this.store.set(key, JSON.stringify(value));
  }
}
