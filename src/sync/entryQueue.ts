import type { Entry } from '@/domain/types';

import type { EntryOperation } from './operations/entry';
import type { Outbox, OutboxItem } from './outbox';

function isEntryItem(item: OutboxItem): item is OutboxItem<EntryOperation> {
  return item.operation.kind === 'entry';
}

export function selectEntryItems(
  items: OutboxItem[],
  entryId: string,
): OutboxItem<EntryOperation>[] {
  return items
    .filter((item) => isEntryItem(item))
    .filter((item) => item.operation.entry.id === entryId);
}

function discardEntryItems(outbox: Outbox, entryId: string): void {
  outbox.deleteItems(selectEntryItems(outbox.getAll(), entryId));
}

/** Replaces all queued items of entry by one. The new item is stored before the others go. */
export function replaceEntryItems(outbox: Outbox, entry: Entry): void {
  const supersededItems = selectEntryItems(outbox.getAll(), entry.id);
  outbox.enqueue({ entry, kind: 'entry' });
  outbox.deleteItems(supersededItems);
}

/** Queues a save or a deletion. A change to an entry whose item failed supersedes that item. */
export function enqueueEntry(outbox: Outbox, entry: Entry): void {
  const [firstItem] = selectEntryItems(outbox.getAll(), entry.id);
  if (firstItem?.state !== 'failed') {
    outbox.enqueue({ entry, kind: 'entry' });
    return;
  }
  const { version } = firstItem.operation.entry;
  if (entry.deleted && version === 1) {
    discardEntryItems(outbox, entry.id);
  } else {
    replaceEntryItems(outbox, { ...entry, version });
  }
}
