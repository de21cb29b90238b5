import CloudOff from 'lucide-react-native/icons/cloud-off';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column } from '@/components/atoms';
import { CardList, LoadingCards, Notice, StatePanel } from '@/components/molecules';
import { getErrorCode } from '@/domain/errors';
import { useAttachments } from '@/hooks/files/useAttachments';
import { translateError } from '@/i18n/errors';

import { AddAttachment } from './AddAttachment';
import { QueuedRow } from './QueuedRow';
import { QueuedSheet } from './QueuedSheet';
import { UploadedRow } from './UploadedRow';

type Props = { caseId: string; entryId?: string; readOnly: boolean };

/** The attachments of a case or an entry, for use inside a scroll view. */
export function AttachmentList({ caseId, entryId, readOnly }: Props): ReactNode {
  const { t } = useTranslation();
  const { query, queuedItems, uploadedAttachments } = useAttachments(caseId, entryId);
  const [openItemId, setOpenItemId] = useState<string>();
  const openItem = queuedItems.find((item) => item.id === openItemId);
  const isEmpty = queuedItems.length + uploadedAttachments.length === 0;
  const emptyState = entryId ? (
    readOnly && <Notice icon={Paperclip} message={t('files.emptyTitle')} />
  ) : (
    <StatePanel
      icon={Paperclip}
      message={t(readOnly ? 'files.emptyReadOnlyHint' : 'files.emptyHint')}
      title={t('files.emptyTitle')}
    />
  );

  return (
    <Column>
      {!readOnly && (
        <AddAttachment onStored={setOpenItemId} target={{ caseId, entryId: entryId ?? null }} />
      )}
      {isEmpty ? (
        query.data !== undefined && emptyState
      ) : (
        <CardList>
          {queuedItems.map((item) => (
            <QueuedRow item={item} key={item.id} onPress={() => setOpenItemId(item.id)} />
          ))}
          {uploadedAttachments.map((attachment) => (
            <UploadedRow attachment={attachment} key={attachment.id} readOnly={readOnly} />
          ))}
        </CardList>
      )}
      {query.isLoading && <LoadingCards heights={entryId ? [88] : [88, 88]} />}
      {query.isPending && query.isPaused && (
        <Notice icon={CloudOff} message={t('files.offlineHint')} />
      )}
      {query.isError && (
        <Notice
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
          message={t('files.listFailed', { reason: translateError(getErrorCode(query.error)) })}
          tone="warning"
        />
      )}
      {query.hasNextPage && (
        <Button
          label={t('files.showOlder')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
          variant="text"
        />
      )}
      {openItem && <QueuedSheet item={openItem} onClose={() => setOpenItemId(undefined)} />}
    </Column>
  );
}
