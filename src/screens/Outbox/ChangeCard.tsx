import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  Decoration,
  IconTile,
  Pill,
  Row,
  Typography,
} from '@/components/atoms';
import { ConfidentialPill, Notice, SyncPill } from '@/components/molecules';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { isUnconfirmed } from '@/sync/attachmentQueue';
import { isBlocked, type UnsentChange } from '@/sync/unsentChanges';

import { describeOperation } from './describeOperation';
import { FailureActions } from './FailureActions';
import { FailureReason } from './FailureReason';

type Props = { change: UnsentChange; refusedChanges: UnsentChange[] };

const STATE_TONES = { conflict: 'warning', failed: 'danger', pending: 'primary' } as const;

export function ChangeCard({ change, refusedChanges }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { casesById } = useWorkingSet();
  const { errorCode = 'unknown', operation, state } = change;
  const { detail, icon, kindLabel, title } = describeOperation(operation, casesById);
  const entry = operation.kind === 'entry' ? operation.entry : undefined;
  // A file whose case is gone cannot be confirmed there, so it is handled like a failure.
  const unconfirmedFile =
    operation.kind === 'attachment' && isUnconfirmed(change) && casesById.has(operation.caseId)
      ? operation
      : undefined;
  const isFailed = state === 'failed' && !unconfirmedFile;

  return (
    <Card>
      <Row>
        <Decoration>
          <IconTile icon={icon} tone={unconfirmedFile ? 'warning' : STATE_TONES[state]} />
        </Decoration>
        <Column gap={2} grow>
          <Typography variant="strong">{title}</Typography>
          <Typography color="muted" variant="caption">{`${kindLabel} · ${detail}`}</Typography>
        </Column>
      </Row>
      <Row gap={6} wrap>
        {unconfirmedFile ? (
          <Pill icon={icon} label={t('files.unconfirmed')} tone="warning" />
        ) : (
          <SyncPill state={state} />
        )}
        {entry?.confidential && <ConfidentialPill />}
      </Row>
      {isFailed && <FailureReason errorCode={errorCode} />}
      {entry && (
        <Typography numberOfLines={isFailed ? undefined : 2} selectable={isFailed}>
          {entry.text}
        </Typography>
      )}
      {isFailed && <FailureActions change={change} />}
      {unconfirmedFile && (
        <Button
          label={t('files.openAttachments')}
          onPress={() =>
            navigation.navigate('CaseDetail', {
              caseId: unconfirmedFile.caseId,
              segment: 'attachments',
            })
          }
          variant="soft"
        />
      )}
      {state === 'pending' && isBlocked(change, refusedChanges) && (
        <Typography color="muted" variant="caption">
          {t('sync.blockedHint')}
        </Typography>
      )}
      {state === 'conflict' && entry && (
        <>
          <Notice message={t('sync.conflict.reason')} tone="warning" />
          <Button
            label={t('sync.conflict.title')}
            onPress={() => navigation.navigate('Conflict', { entryId: entry.id })}
            variant="soft"
          />
        </>
      )}
    </Card>
  );
}
