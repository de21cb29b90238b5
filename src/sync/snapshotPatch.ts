// The difference between two snapshots, found by comparing the references of their list items.
import type { Snapshot } from '@/domain/types';

type ListPatch = { changedItems: [index: number, item: unknown][]; length: number };

export type SnapshotPatch = {
  /** Every field that is not a list, changed or not. */
  fields: Record<string, unknown>;
  lists: Record<string, ListPatch>;
};

function getList(snapshot: Snapshot, name: string): unknown[] {
  return snapshot[name as keyof Snapshot] as unknown[];
}

export function buildSnapshotPatch(base: Snapshot, snapshot: Snapshot): SnapshotPatch {
  const patch: SnapshotPatch = { fields: {}, lists: {} };
  for (const [name, value] of Object.entries<unknown>(snapshot)) {
    if (Array.isArray(value)) {
      const baseItems = getList(base, name);
      const changedItems = [...value.entries()].filter(
        ([index, item]) => item !== baseItems[index],
      );
      patch.lists[name] = { changedItems, length: value.length };
    } else {
      patch.fields[name] = value;
    }
  }
  return patch;
}

export function applySnapshotPatch(base: Snapshot, { fields, lists }: SnapshotPatch): Snapshot {
  const snapshot = { ...fields };
  for (const [name, { changedItems, length }] of Object.entries(lists)) {
    const items = getList(base, name).slice(0, length);
    for (const [index, item] of changedItems) {
      items[index] = item;
    }
    snapshot[name] = items;
  }
  return snapshot as Snapshot;
}

export function countChangedItems({ lists }: SnapshotPatch): number {
  return Object.values(lists).reduce((count, { changedItems }) => count + changedItems.length, 0);
}
