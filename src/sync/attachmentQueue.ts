import { v4 as generateUuid } from 'uuid';

import type { Device, PickedFile } from '@/device/types';

import { buildPhotoName, findSizeError } from '@/domain/attachments';
import { getCurrentInstant } from '@/domain/calendar';
import { detectContentType } from '@/domain/fileTypes';

import type { Outbox, OutboxItem } from './outbox';

import { attachmentHandler, type AttachmentOperation } from './operations/attachment';

const UNCONFIRMED_CODE = 'file_unconfirmed';

export type AttachmentItem = OutboxItem<AttachmentOperation>;
export type AttachmentTarget = Pick<AttachmentOperation, 'caseId' | 'entryId'>;

type StoreResult = { errorCode: string } | { itemId: string };

export function isAttachmentItem(item: OutboxItem): item is AttachmentItem {
  return item.operation.kind === 'attachment';
}

export function isUnconfirmed(item: OutboxItem): boolean {
  return item.errorCode === UNCONFIRMED_CODE;
}

function markUnconfirmed(outbox: Outbox, item: OutboxItem): void {
  outbox.set(item.id, { ...item, errorCode: UNCONFIRMED_CODE, state: 'failed' });
}

/** Replay starts in a microtask and skips failed items, so it never sees this one as pending. */
function enqueueUnconfirmed(outbox: Outbox, operation: AttachmentOperation): string {
  outbox.enqueue(operation);
  const item = outbox.getAll().at(-1) as OutboxItem;
  markUnconfirmed(outbox, item);
  return item.id;
}

/**
 * Validates and encrypts file, and commits its outbox item at once, so that a photo survives a lock
 * or the end of the process. It is sent only after `confirmAttachment`.
 */
export async function storePickedFile(
  outbox: Outbox,
  device: Device,
  file: PickedFile,
  target: AttachmentTarget,
): Promise<StoreResult> {
  const sizeError = findSizeError(file.sizeBytes);
  if (sizeError) {
    return { errorCode: sizeError };
  }
  const base64 = await file.readBase64();
  const contentType = detectContentType(base64);
  if (!contentType) {
    return { errorCode: 'file_type_unsupported' };
  }

  const id = generateUuid();
  try {
    const itemId = enqueueUnconfirmed(outbox, {
      ...target,
      caption: '',
      contentType,
      encryptionKey: await device.encryptedFiles.writeFile(id, base64),
      fileName: file.fileName ?? buildPhotoName(getCurrentInstant(), contentType),
      id,
      kind: 'attachment',
      sizeBytes: file.sizeBytes,
    });
    return { itemId };
  } catch {
    await device.encryptedFiles.deleteFile(id);
    return { errorCode: 'file_storage_full' };
  }
}

/** Holds the queued files of entryId until the user confirms them again. */
export function holdEntryAttachments(outbox: Outbox, entryId: string): void {
  for (const item of outbox.getAll()) {
    if (isAttachmentItem(item) && item.operation.entryId === entryId) {
      markUnconfirmed(outbox, item);
    }
  }
}

/** Throws if the disk is full. */
export function confirmAttachment(outbox: Outbox, item: AttachmentItem, caption: string): void {
  outbox.retryItem({ ...item, operation: { ...item.operation, caption } });
}

export function discardAttachment(outbox: Outbox, device: Device, item: AttachmentItem): void {
  outbox.delete(item.id);
  attachmentHandler.releaseResources?.(item.operation, device);
}
