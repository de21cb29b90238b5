import type { QueryClient } from '@tanstack/react-query';

import type { Device, FileContent } from '@/device/types';
import type { Snapshot } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';
import { postAttachment } from '@/data/services/attachments';
import { getErrorCode, RequestError } from '@/domain/errors';

import type { OperationHandler } from './types';

import { addCachedAttachment } from '../attachmentCache';
import { trackUpload } from '../uploadProgress';

/** The content is in `device.encryptedFiles`, under id. */
export type AttachmentOperation = {
  caption: string;
  caseId: string;
  contentType: string;
  encryptionKey: string;
  entryId: null | string;
  fileName: string;
  id: string;
  kind: 'attachment';
  sizeBytes: number;
};

export async function readQueuedFile(
  { contentType, encryptionKey, fileName, id }: AttachmentOperation,
  device: Device,
): Promise<FileContent> {
  const base64 = await device.encryptedFiles.readFile(id, encryptionKey);
  if (base64 === null) {
    // A 4xx status marks the item as failed. Retrying it would block the queue forever.
    throw new RequestError('file_missing', 410);
  }
  return { base64, contentType, fileName };
}

/** An attachment follows its entry, which can move to another case while the file is queued. */
function resolveCaseId({ caseId, entryId }: AttachmentOperation, queryClient: QueryClient): string {
  const snapshot = queryClient.getQueryData<Snapshot>(queryKeys.snapshot());
  return snapshot?.entries.find((entry) => entry.id === entryId)?.caseId ?? caseId;
}

/** The message for invalid_reference names appointments and goals. For a file it is the entry. */
function rethrowUploadError(error: unknown): never {
  throw getErrorCode(error) === 'invalid_reference'
    ? new RequestError('file_entry_missing', 422)
    : error;
}

export const attachmentHandler: OperationHandler<AttachmentOperation> = {
  dependsOn: ({ entryId }, { operation }) =>
    operation.kind === 'entry' && operation.entry.id === entryId,
  queue: 'files',
  releaseResources: ({ id }, device) => void device.encryptedFiles.deleteFile(id),
  async send(operation, { api, device, queryClient }) {
    const { caption, entryId, id } = operation;
    const caseId = resolveCaseId(operation, queryClient);
    const attachment = await trackUpload(id, async (reportProgress) => {
      const file = device.createFormFile(await readQueuedFile(operation, device));
      return postAttachment(api, { caption, caseId, entryId, file, id }, reportProgress);
    }).catch(rethrowUploadError);
    await addCachedAttachment(queryClient, attachment);
  },
};
