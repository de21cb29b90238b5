import { useMutation } from '@tanstack/react-query';

import type { FileSource } from '@/device/types';

import { useDevice } from '@/context/device';
import { type AttachmentTarget, storePickedFile } from '@/sync/attachmentQueue';

import { useUserSession } from '../session/useSession';

type AttachmentPicker = {
  /** Why the last file was not stored. */
  errorCode: string | undefined;
  isPending: boolean;
  pickAttachment: (source: FileSource) => void;
};

/** Opens a picker and stores its result as an unconfirmed outbox item, whose id onStored receives. */
export function usePickAttachment(
  target: AttachmentTarget,
  onStored: (itemId: string) => void,
): AttachmentPicker {
  const device = useDevice();
  const { outbox } = useUserSession();
  const { data, isError, isPending, mutate } = useMutation({
    async mutationFn(source: FileSource): Promise<{ errorCode?: string; itemId?: string }> {
      if (source === 'camera' && (await device.permissions.request('camera')) !== 'granted') {
        return { errorCode: 'camera_denied' };
      }
      const file = await device.pickFile(source);
      return file
        ? storePickedFile(outbox, device, file, target).finally(() => void file.deleteCopy())
        : {};
    },
    onSuccess({ itemId }) {
      if (itemId) {
        onStored(itemId);
      }
    },
  });

  return {
    errorCode: isError ? 'file_unreadable' : data?.errorCode,
    isPending,
    pickAttachment: mutate,
  };
}
