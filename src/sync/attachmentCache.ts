import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Attachment } from '@/domain/attachments';
import type { Schemas } from '@/domain/types';

import { queryKeys } from '@/data/queryKeys';

export function buildAttachmentListKey(caseId: string, entryId?: null | string): QueryKey {
  return queryKeys.case(caseId, 'attachments', entryId ?? 'all');
}

/** Applies updatePage to the cached lists of the attachment's case and entry. */
async function updateLists(
  queryClient: QueryClient,
  { caseId, entryId }: Attachment,
  updatePage: (items: Attachment[], pageIndex: number) => Attachment[],
): Promise<void> {
  for (const listEntryId of new Set([entryId, null])) {
    const queryKey = buildAttachmentListKey(caseId, listEntryId);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<InfiniteData<Schemas['AttachmentPage']>>(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page, index) => ({
            ...page,
            items: updatePage(page.items, index),
          })),
        },
    );
  }
}

export function addCachedAttachment(
  queryClient: QueryClient,
  attachment: Attachment,
): Promise<void> {
  return updateLists(queryClient, attachment, (items, pageIndex) => [
    ...(pageIndex === 0 ? [attachment] : []),
    ...items.filter(({ id }) => id !== attachment.id),
  ]);
}

export function removeCachedAttachment(
  queryClient: QueryClient,
  attachment: Attachment,
): Promise<void> {
  return updateLists(queryClient, attachment, (items) =>
    items.filter(({ id }) => id !== attachment.id),
  );
}
