import type { ReactNode } from 'react';

import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { LocalEntry } from '@/domain/types';
import type { ScreenProps } from '@/navigation/types';

import { Button, Card, Divider, IconButton, Row, Typography } from '@/components/atoms';
import { EntryText, StackHeader, SyncPill } from '@/components/molecules';
import { announceSuccess, QueryFallback } from '@/components/organisms';
import { ScrollScreen } from '@/components/templates';
import { useConfirm } from '@/context/overlay';
import { getReadOnlyReason } from '@/domain/entries';
import { useCaseFile } from '@/hooks/cases/useCaseFile';
import { useLogCaseView } from '@/hooks/cases/useLogCaseView';
import { useDeleteEntry } from '@/hooks/entries/useDeleteEntry';
import { useEntryDetail } from '@/hooks/entries/useEntryDetail';
import { attemptWrite } from '@/hooks/sync/attemptWrite';
import { useRefresh } from '@/hooks/sync/useRefresh';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatDuration, formatInstant } from '@/i18n/format';

import { AttachmentList } from '../Attachments/AttachmentList';
import { EntryHistory } from './EntryHistory';
import { EntryNotices } from './EntryNotices';
import { VisitSummary } from './VisitSummary';

export function EntryDetailScreen({ navigation, route }: ScreenProps<'EntryDetail'>): ReactNode {
  const { caseId, entryId } = route.params;
  const { t } = useTranslation();
  const { membersById, user } = useWorkingSet();
  const { entry, historyQuery, isLocalOnly } = useEntryDetail(caseId, entryId);
  const { caseFile } = useCaseFile(entry?.caseId ?? caseId);
  const deleteEntry = useDeleteEntry();
  const confirm = useConfirm();
  const refresh = useRefresh();
  useLogCaseView(entry?.caseId);

  function describeDeletion(target: LocalEntry): string {
    // The server keeps the revisions of a deleted entry, but it has none of a refused new one.
    if (isLocalOnly && target.syncState === 'failed') {
      return t('entries.discardNewMessage');
    }
    return t(target.appointmentId ? 'entries.deleteLinkedMessage' : 'entries.deleteMessage', {
      duration: formatDuration(target.durationMinutes),
    });
  }

  async function confirmDeletion(target: LocalEntry): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: t('common.delete'),
      isDestructive: true,
      message: describeDeletion(target),
      title: t('entries.deleteTitle'),
    });
    if (isConfirmed && attemptWrite(() => deleteEntry(target))) {
      announceSuccess(t('entries.deleted'));
      navigation.goBack();
    }
  }

  if (!entry) {
    return (
      <ScrollScreen header={<StackHeader title={t('entries.detailTitle')} />}>
        <QueryFallback query={historyQuery} skeletonHeights={[200, 140]} />
      </ScrollScreen>
    );
  }

  const readOnlyReason = getReadOnlyReason(entry, user, caseFile?.status === 'archived');
  const isWritable = caseFile !== undefined && !readOnlyReason;
  const canEdit = isWritable && entry.syncState !== 'conflict';

  return (
    <ScrollScreen
      footer={
        canEdit && (
          <Button
            icon={PenLine}
            label={t('common.edit')}
            onPress={() => navigation.navigate('EntryEditor', { entry })}
          />
        )
      }
      header={
        <StackHeader
          title={t('entries.detailTitle')}
          trailing={
            canEdit && (
              <IconButton
                icon={Trash}
                label={t('entries.delete')}
                onPress={() => void confirmDeletion(entry)}
              />
            )
          }
        />
      }
      refresh={refresh}
    >
      <EntryNotices entry={entry} readOnlyReason={readOnlyReason} />
      <VisitSummary caseFile={caseFile} entry={entry} />
      <Card>
        <EntryText entry={entry} />
        <Divider />
        <Row gap={6} spread wrap>
          <Typography color="muted" variant="caption">
            {t(entry.version === 1 ? 'entries.writtenAt' : 'entries.changedAt', {
              instant: formatInstant(entry.updatedAt),
              name: membersById.get(entry.updatedById)?.displayName,
            })}
          </Typography>
          <SyncPill state={entry.syncState ?? 'synced'} />
        </Row>
      </Card>
      <AttachmentList caseId={entry.caseId} entryId={entry.id} readOnly={!isWritable} />
      {entry.version > 1 && !isLocalOnly && <EntryHistory entry={entry} query={historyQuery} />}
    </ScrollScreen>
  );
}
