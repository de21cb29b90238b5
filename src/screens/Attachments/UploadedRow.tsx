import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Attachment } from '@/domain/attachments';

import { IconButton, Row, Touchable, Typography } from '@/components/atoms';
import { ConfidentialPill } from '@/components/molecules';
import {
  ActionSheet,
  announceFailure,
  announceSuccess,
  type SheetAction,
} from '@/components/organisms';
import { toLocalDate } from '@/domain/calendar';
import { useThumbnailUri } from '@/hooks/files/useFileContent';
import { useRemoveAttachment } from '@/hooks/files/useRemoveAttachment';
import { useShareDownload } from '@/hooks/files/useShareDownload';
import { useIsConnected } from '@/hooks/sync/useIsConnected';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { formatRelativeDate } from '@/i18n/format';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { getFileTitle } from './fileLabels';
import { FileSummary } from './FileSummary';

type Props = { attachment: Attachment; readOnly: boolean };

export function UploadedRow({ attachment, readOnly }: Props): ReactNode {
  const { caseId, contentType, fileKey, fileName, uploadedById } = attachment;
  const { t } = useTranslation();
  const confirmAction = useConfirmedAction();
  const navigation = useStackNavigation();
  const { isManager, membersById, user } = useWorkingSet();
  const thumbnailUri = useThumbnailUri(caseId, attachment.thumbnailFileKey);
  const removal = useRemoveAttachment();
  const sharing = useShareDownload();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hint = useIsConnected() ? undefined : t('common.needsConnection');
  const title = getFileTitle(attachment);

  function confirmRemoval(): void {
    confirmAction(
      {
        confirmLabel: t('common.remove'),
        isDestructive: true,
        message: t('files.removeMessage', { title }),
        title: t('files.removeTitle'),
      },
      async () => {
        await removal.mutateAsync(attachment);
        announceSuccess(t('files.removed'));
      },
    );
  }

  const actions: SheetAction[] = [
    {
      hint,
      icon: Share,
      label: t('common.share'),
      onPress: () =>
        sharing.mutate(
          { contentType, fileName, path: `/files/${fileKey}` },
          { onError: announceFailure },
        ),
    },
  ];
  if (!readOnly && (isManager || uploadedById === user.id)) {
    actions.push({
      hint,
      icon: Trash,
      isDestructive: true,
      label: t('common.remove'),
      onPress: confirmRemoval,
    });
  }

  return (
    <Row gap={0} style={styles.row}>
      <Touchable
        onPress={() =>
          navigation.navigate('FileViewer', { caseId, contentType, fileKey, fileName })
        }
        style={styles.summary}
      >
        <FileSummary file={attachment} thumbnailUri={thumbnailUri}>
          <Typography color="muted" variant="caption">
            {[
              formatRelativeDate(toLocalDate(attachment.uploadedAt), 'dayMonthShort'),
              membersById.get(uploadedById)?.displayName,
            ]
              .filter(Boolean)
              .join(' · ')}
          </Typography>
          {attachment.confidential && (
            <Row>
              <ConfidentialPill />
            </Row>
          )}
        </FileSummary>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={t('files.actionsFor', { title })}
        loading={sharing.isPending || removal.isPending}
        onPress={() => setIsMenuOpen(true)}
        variant="row"
      />
      {isMenuOpen && (
        <ActionSheet actions={actions} onClose={() => setIsMenuOpen(false)} title={fileName} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -14 },
  summary: { flex: 1 },
});
