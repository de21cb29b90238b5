import type { ReactNode } from 'react';

import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';

import { Column, Meter, Pill, Row, Touchable, Typography } from '@/components/atoms';
import { SyncPill } from '@/components/molecules';
import { useQueuedPhotoUri } from '@/hooks/files/useFileContent';
import { useQueuedAttachment } from '@/hooks/files/useQueuedAttachment';
import { translateError } from '@/i18n/errors';
import { type AttachmentItem, isUnconfirmed } from '@/sync/attachmentQueue';

import { FileSummary } from './FileSummary';

/** A queued photo is its own thumbnail. This admits camera photos and bounds a row's memory. */
const MAX_THUMBNAIL_BYTES = 2 * 1024 * 1024;

type Props = { item: AttachmentItem; onPress: () => void };

function QueueStatus({ item }: Pick<Props, 'item'>): ReactNode {
  const { t } = useTranslation();
  const { uploadPercent } = useQueuedAttachment(item);

  if (uploadPercent !== undefined) {
    return (
      <Column gap={6}>
        <Typography color="primary" tabular variant="caption">
          {t('files.uploadingPercent', { percent: uploadPercent })}
        </Typography>
        <Meter label={t('files.uploading')} percent={uploadPercent} />
      </Column>
    );
  }
  if (isUnconfirmed(item)) {
    return (
      <Row>
        <Pill icon={Paperclip} label={t('files.unconfirmed')} tone="warning" />
      </Row>
    );
  }
  return (
    <Column gap={4}>
      <Row>
        <SyncPill state={item.state} />
      </Row>
      {item.errorCode ? (
        <Typography color="danger" variant="caption">
          {translateError(item.errorCode)}
        </Typography>
      ) : null}
    </Column>
  );
}

export function QueuedRow({ item, onPress }: Props): ReactNode {
  const thumbnailUri = useQueuedPhotoUri(item.operation, MAX_THUMBNAIL_BYTES);
  return (
    <Touchable onPress={onPress}>
      <FileSummary file={item.operation} thumbnailUri={thumbnailUri}>
        <QueueStatus item={item} />
      </FileSummary>
    </Touchable>
  );
}
