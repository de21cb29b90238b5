import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { Attachment } from '@/domain/attachments';

import { CURSOR_PAGING, listPageItems } from '@/data/paging';
import { fetchAttachmentPage } from '@/data/services/attachments';
import { buildAttachmentListKey } from '@/sync/attachmentCache';
import { type AttachmentItem, isAttachmentItem } from '@/sync/attachmentQueue';

import { useUserSession } from '../session/useSession';
import { useOutboxItems } from '../sync/useOutboxItems';

type Attachments = {
  query: UseInfiniteQueryResult;
  queuedItems: AttachmentItem[];
  uploadedAttachments: Attachment[];
};

/** The attachments of a case, or of one of its entries, newest first. */
export function useAttachments(caseId: string, entryId?: string): Attachments {
  const { api } = useUserSession();
  const query = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryFn: ({ pageParam }) => fetchAttachmentPage(api, caseId, { cursor: pageParam, entryId }),
    queryKey: buildAttachmentListKey(caseId, entryId),
  });
  const uploadedAttachments = listPageItems(query.data);
  // After a lost response, an attachment is both on the server and in the outbox.
  const uploadedIds = new Set(uploadedAttachments.map(({ id }) => id));
  const queuedItems = useOutboxItems()
    .filter((item) => isAttachmentItem(item))
    .filter(({ operation }) =>
      entryId ? operation.entryId === entryId : operation.caseId === caseId,
    )
    .filter(({ operation }) => !uploadedIds.has(operation.id))
    .reverse();

  return { query, queuedItems, uploadedAttachments };
}
