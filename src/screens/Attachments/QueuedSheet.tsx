import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Paperclip from 'lucide-react-native/icons/paperclip';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { metrics } from '@/assets/theme';
import { Button, Row } from '@/components/atoms';
import { CardList, FormTextField, Notice, Sheet } from '@/components/molecules';
import { announceFailure } from '@/components/organisms';
import { useConfirm } from '@/context/overlay';
import { useTheme } from '@/context/theme';
import { captionFormSchema } from '@/domain/attachments';
import { useQueuedPhotoUri } from '@/hooks/files/useFileContent';
import { useQueuedAttachment } from '@/hooks/files/useQueuedAttachment';
import { attemptWrite } from '@/hooks/sync/attemptWrite';
import { translateError } from '@/i18n/errors';
import { type AttachmentItem, isUnconfirmed } from '@/sync/attachmentQueue';

import { getFileTitle } from './fileLabels';
import { FileSummary } from './FileSummary';

type Props = { item: AttachmentItem; onClose: () => void };

function FilePreview({ item: { operation } }: Pick<Props, 'item'>): ReactNode {
  const { colors } = useTheme();
  const uri = useQueuedPhotoUri(operation);
  return uri ? (
    <Image
      accessible
      aria-label={getFileTitle(operation)}
      resizeMethod="resize"
      resizeMode="contain"
      role="img"
      source={{ uri }}
      style={[styles.photo, { backgroundColor: colors.surface }]}
    />
  ) : (
    <CardList>
      <FileSummary file={operation} />
    </CardList>
  );
}

function CaptionForm({ onSubmit }: { onSubmit: (caption: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { caption: '' },
    resolver: zodResolver(captionFormSchema),
  });
  const submitForm = handleSubmit(({ caption }) => onSubmit(caption));
  return (
    <>
      <FormTextField
        control={control}
        enterKeyHint="done"
        label={t('files.caption')}
        name="caption"
        onSubmitEditing={() => void submitForm()}
        placeholder={t('files.captionPlaceholder')}
      />
      <Button icon={Paperclip} label={t('files.attach')} onPress={() => void submitForm()} />
    </>
  );
}

/** A file that is still on the phone: to confirm, waiting for its upload, or refused. */
export function QueuedSheet({ item, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { discardItem, sendItem, shareItem, uploadPercent } = useQueuedAttachment(item);

  function sendFile(caption: string): void {
    if (attemptWrite(() => sendItem(caption))) {
      onClose();
    }
  }

  async function discardFile(): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: t('common.discard'),
      isDestructive: true,
      message: t('files.discardMessage'),
      title: t('files.discardTitle'),
    });
    if (isConfirmed) {
      discardItem();
    }
  }

  if (isUnconfirmed(item)) {
    return (
      <Sheet onClose={() => void discardFile()} title={t('files.add')}>
        <FilePreview item={item} />
        <CaptionForm onSubmit={sendFile} />
      </Sheet>
    );
  }
  return (
    <Sheet onClose={onClose} title={item.operation.fileName}>
      <FilePreview item={item} />
      {item.errorCode ? (
        <>
          <Notice message={translateError(item.errorCode)} tone="danger" />
          <Button
            icon={RefreshCw}
            label={t('common.retry')}
            onPress={() => sendFile(item.operation.caption)}
          />
        </>
      ) : (
        <Notice icon={CloudUpload} message={t('files.queuedHint')} />
      )}
      <Row wrap>
        <Button
          grow
          icon={Share}
          label={t('common.share')}
          onPress={() => void shareItem().catch(announceFailure)}
          variant="soft"
        />
        <Button
          disabled={uploadPercent !== undefined}
          grow
          label={t('common.discard')}
          onPress={() => void discardFile()}
          variant="danger"
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: metrics.radius, height: 200 },
});
