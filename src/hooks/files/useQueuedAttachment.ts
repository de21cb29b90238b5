import { useSyncExternalStore } from 'react';

import { useDevice } from '@/context/device';
import { type AttachmentItem, confirmAttachment, discardAttachment } from '@/sync/attachmentQueue';
import { readQueuedFile } from '@/sync/operations/attachment';
import { getUploadPercent, subscribeToUploads } from '@/sync/uploadProgress';

import { useUserSession } from '../session/useSession';
import { useShareFile } from './useShareFile';

type QueuedAttachment = {
  discardItem: () => void;
  /** Confirms a picked file or retries a refused one. Throws if the disk is full. */
  sendItem: (caption: string) => void;
  shareItem: () => Promise<void>;
  /** Undefined unless the upload is running. */
  uploadPercent: number | undefined;
};

export function useQueuedAttachment(item: AttachmentItem): QueuedAttachment {
  const device = useDevice();
  const { outbox } = useUserSession();
  const shareFile = useShareFile();
  const uploadPercent = useSyncExternalStore(subscribeToUploads, () =>
    getUploadPercent(item.operation.id),
  );

  return {
    discardItem: () => discardAttachment(outbox, device, item),
    sendItem: (caption) => confirmAttachment(outbox, item, caption),
    shareItem: () => readQueuedFile(item.operation, device).then(shareFile),
    uploadPercent,
  };
}
