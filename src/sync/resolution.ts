// What the user can do with a failed or conflicting change. Each function throws if the disk is full.
import type { Device } from '@/device/types';
import type { EntryDraft } from '@/domain/entryForm';

import type { Outbox } from './outbox';
import type { PersistentCollection } from './persistentCollection';

import { holdEntryAttachments } from './attachmentQueue';
import { discardClockItem } from './clockQueue';
import { replaceEntryItems } from './entryQueue';
import { getHandler } from './operations';
import { getBaseVersion, type UnsentChange } from './unsentChanges';

type Stores = { drafts: PersistentCollection<EntryDraft>; outbox: Outbox };

/**
 * Rebases a draft that started from a queued version of change. That version never reaches the
 * server, where its number may belong to someone else's edit, which the draft would overwrite.
 */
function rebaseDraft({ drafts }: Stores, change: UnsentChange, baseVersion: number): void {
  const draft =
    change.operation.kind === 'entry' ? drafts.get(change.operation.entry.id) : undefined;
  if (draft && draft.baseVersion > getBaseVersion(change)) {
    drafts.set(draft.entryId, { ...draft, baseVersion });
  }
}

export function discardChange(stores: Stores, change: UnsentChange, device: Device): void {
  if (change.operation.kind === 'clockEvent') {
    discardClockItem(stores.outbox, { ...change, operation: change.operation });
    return;
  }
  // The server's version of the entry may be readable by colleagues.
  if (change.operation.kind === 'entry' && change.operation.entry.confidential) {
    holdEntryAttachments(stores.outbox, change.operation.entry.id);
  }
  rebaseDraft(stores, change, getBaseVersion(change));
  stores.outbox.deleteItems(change.items);
  for (const { operation } of change.items) {
    getHandler(operation).releaseResources?.(operation, device);
  }
}

export function retryChange({ outbox }: Stores, { items }: UnsentChange): void {
  for (const item of items.filter(({ id }) => outbox.get(id)?.state === 'failed')) {
    outbox.retryItem(item);
  }
}

/** Queues the local version on top of the server's. The entry stays confidential if either is. */
export function keepLocalVersion(stores: Stores, change: UnsentChange): void {
  const { id, operation, serverEntry } = change;
  if (operation.kind !== 'entry' || !serverEntry || !stores.outbox.get(id)) {
    return;
  }
  const version = serverEntry.version + 1;
  const confidential = operation.entry.confidential || serverEntry.confidential;
  replaceEntryItems(stores.outbox, { ...operation.entry, confidential, version });
  // A draft lacks the adopted confidentiality, so saving it must lead to a conflict again.
  rebaseDraft(
    stores,
    change,
    confidential === operation.entry.confidential ? version : getBaseVersion(change),
  );
}
