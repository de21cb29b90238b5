// An unencrypted list of outbox item ids. It provides the unsent count while the app is locked.
import type { PlainStorage, Unsubscribe } from '@/device/types';
import type { Outbox } from '@/sync/outbox';

import { selectUnsentChanges } from '@/sync/unsentChanges';

function buildIndexKey(accountId: string): string {
  return `outbox-index.${accountId}`;
}

export function maintainOutboxIndex(
  outbox: Outbox,
  storage: PlainStorage,
  accountId: string,
): Unsubscribe {
  function writeIndex(): void {
    const itemIds = selectUnsentChanges(outbox.getAll()).map(({ id }) => id);
    // A failed write is repaired by the next change or the next start.
    storage.setItem(buildIndexKey(accountId), JSON.stringify(itemIds)).catch(() => undefined);
  }
  writeIndex();
  return outbox.subscribe(writeIndex);
}

export async function readUnsentCount(storage: PlainStorage, accountId: string): Promise<number> {
  const index = await storage.getItem(buildIndexKey(accountId));
  return (JSON.parse(index ?? '[]') as string[]).length;
}
