import { hashKey, type QueryKey } from '@tanstack/react-query';
import { v4 as generateUuid } from 'uuid';

import type { KeyValueStore } from '@/device/types';
import type { Snapshot } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';

import { RecordStore } from './recordStore';
import {
  applySnapshotPatch,
  buildSnapshotPatch,
  countChangedItems,
  type SnapshotPatch,
} from './snapshotPatch';

type StoredQuery = { data: unknown; queryKey: QueryKey; updatedAt: number };
type BaseRecord = StoredQuery & { data: Snapshot; id: string };
type PatchRecord = { baseId: string; patch: SnapshotPatch; updatedAt: number };

export const MAX_PATCH_ITEM_COUNT = 100;
const PATCH_KEY = 'snapshot-patch';
const SNAPSHOT_KEY = hashKey(queryKeys.snapshot());

/**
 * Stores one record per query hash. The snapshot can have megabytes, so a small change to it is
 * stored as a patch against its last full record.
 */
export class QueryStore {
  private base: BaseRecord | undefined;
  private readonly records: RecordStore<PatchRecord | StoredQuery>;

  constructor(store: KeyValueStore) {
    this.records = new RecordStore(store);
  }

  readAll(): Map<string, StoredQuery> {
    const recordsByKey = new Map(this.records.readAll());
    const base = recordsByKey.get(SNAPSHOT_KEY) as BaseRecord | undefined;
    const patchRecord = recordsByKey.get(PATCH_KEY) as PatchRecord | undefined;
    recordsByKey.delete(PATCH_KEY);
    // The ids differ if the app was killed between writing a base and removing the previous patch.
    if (base && patchRecord && patchRecord.baseId === base.id) {
      const data = applySnapshotPatch(base.data, patchRecord.patch);
      recordsByKey.set(SNAPSHOT_KEY, { ...base, data, updatedAt: patchRecord.updatedAt });
    } else {
      this.records.remove(PATCH_KEY);
    }
    this.base = base;
    return recordsByKey as Map<string, StoredQuery>;
  }

  remove(queryHash: string): void {
    this.records.remove(queryHash);
    if (queryHash === SNAPSHOT_KEY) {
      this.replaceBase(undefined);
    }
  }

  /** Throws if the disk is full. */
  write(queryHash: string, query: StoredQuery): void {
    if (queryHash !== SNAPSHOT_KEY) {
      this.records.write(queryHash, query);
      return;
    }
    const base = { ...query, id: generateUuid() } as BaseRecord;
    this.records.write(queryHash, base);
    this.replaceBase(base);
  }

  /** Like `write`, but the content that query replaces can stay in the store until the next `write`. */
  writeChanges(queryHash: string, query: StoredQuery): void {
    if (queryHash === SNAPSHOT_KEY && this.base) {
      const patch = buildSnapshotPatch(this.base.data, query.data as Snapshot);
      if (countChangedItems(patch) <= MAX_PATCH_ITEM_COUNT) {
        this.records.write(PATCH_KEY, { baseId: this.base.id, patch, updatedAt: query.updatedAt });
        return;
      }
    }
    this.write(queryHash, query);
  }

  private replaceBase(base: BaseRecord | undefined): void {
    this.base = base;
    this.records.remove(PATCH_KEY);
  }
}
