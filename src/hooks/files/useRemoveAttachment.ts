import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Attachment } from '@/domain/attachments';

import { deleteAttachment } from '@/data/services/attachments';
import { removeCachedAttachment } from '@/sync/attachmentCache';

import { useUserSession } from '../session/useSession';

export function useRemoveAttachment(): UseMutationResult<void, Error, Attachment> {
  const { api, queryClient } = useUserSession();
  return useMutation({
    mutationFn: (attachment) => deleteAttachment(api, attachment.id),
    onSuccess: (_, attachment) => removeCachedAttachment(queryClient, attachment),
  });
}
