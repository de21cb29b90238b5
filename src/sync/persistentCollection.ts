import type { KeyValueStore, Unsubscribe } from '@/device/types';

import { RecordStore } from './recordStore';

/** Observable records. A change reaches the store first, so a failed write changes nothing. */
export class PersistentCollection<Value> {
  private readonly listeners = new Set<() => void>();
  private readonly records: Map<string, Value>;
  private readonly store: RecordStore<Value>;
  private values: undefined | Value[];

  /** compareValues orders the stored records; records added later follow in insertion order. */
  constructor(store: KeyValueStore, compareValues: (a: Value, b: Value) => number) {
    this.store = new RecordStore(store);
    this.records = new Map(this.store.readAll().sort(([, a], [, b]) => compareValues(a, b)));
  }

  /** Returns the same array until the next change. */
  getAll = (): Value[] => (this.values ??= [...this.records.values()]);

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  get(key: string): undefined | Value {
    return this.records.get(key);
  }

  /** Throws if the disk is full. */
  set(key: string, value: Value): void {
    this.store.write(key, value);
    this.records.set(key, value);
    this.notifyListeners();
  }

  delete(key: string): void {
    this.store.remove(key);
    this.records.delete(key);
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.values = undefined;
    for (const listener of this.listeners) {
      listener();
    }
  }
}
