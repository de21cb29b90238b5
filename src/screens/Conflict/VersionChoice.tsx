import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/domain/types';
import type { UnsentChange } from '@/sync/unsentChanges';

import { Button, Typography } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { announceSuccess } from '@/components/organisms';
import { useConfirm } from '@/context/overlay';
import { diffTexts } from '@/domain/entryDiff';
import { useLogCaseView } from '@/hooks/cases/useLogCaseView';
import { useChangeActions } from '@/hooks/sync/useChangeActions';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { formatDate, formatInstant } from '@/i18n/format';

import { VersionCard } from './VersionCard';

type Props = {
  change: UnsentChange;
  localEntry: Entry;
  onResolved: () => void;
  serverEntry: Entry;
};

export function VersionChoice({ change, localEntry, onResolved, serverEntry }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { casesById, membersById } = useWorkingSet();
  const { discardChange, keepLocalVersion } = useChangeActions();
  const segments = useMemo(
    () => diffTexts(localEntry.text, serverEntry.text),
    [localEntry.text, serverEntry.text],
  );
  const editorName = membersById.get(serverEntry.updatedById)?.displayName;
  useLogCaseView(serverEntry.caseId);

  async function chooseLocalVersion(): Promise<void> {
    // An overwritten server version stays in the history, so only a deletion needs confirmation.
    const isConfirmed =
      !localEntry.deleted ||
      (await confirm({
        confirmLabel: t('common.delete'),
        isDestructive: true,
        message: t('sync.conflict.deleteMessage'),
        title: t('sync.conflict.deleteTitle'),
      }));
    if (isConfirmed && keepLocalVersion(change)) {
      announceSuccess(t('sync.conflict.keptMine'));
      onResolved();
    }
  }

  async function chooseServerVersion(): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: t('sync.conflict.discardConfirm'),
      isDestructive: true,
      message: t('sync.discardMessages.entry'),
      title: t('sync.conflict.discardTitle'),
    });
    if (isConfirmed && discardChange(change)) {
      announceSuccess(t('sync.conflict.keptServer'));
      onResolved();
    }
  }

  return (
    <>
      <Typography color="muted" variant="caption">
        {t('sync.conflict.introduction', {
          caseName: casesById.get(serverEntry.caseId)?.name ?? t('entries.unavailableCase'),
          date: formatDate(localEntry.date, 'dayMonth'),
        })}
      </Typography>
      <VersionCard
        entry={localEntry}
        otherEntry={serverEntry}
        segments={segments.local}
        subtitle={formatInstant(localEntry.updatedAt)}
        title={t('sync.conflict.mine')}
      >
        {serverEntry.deleted && !localEntry.deleted && (
          <Notice message={t('sync.conflict.restoreHint')} />
        )}
        {serverEntry.confidential && !localEntry.confidential && !localEntry.deleted && (
          <Notice icon={Lock} message={t('sync.conflict.confidentialHint')} />
        )}
        <Button label={t('sync.conflict.keepMine')} onPress={() => void chooseLocalVersion()} />
      </VersionCard>
      <VersionCard
        entry={serverEntry}
        otherEntry={localEntry}
        segments={segments.server}
        subtitle={[formatInstant(serverEntry.updatedAt), editorName].filter(Boolean).join(' · ')}
        title={t('sync.conflict.server')}
      >
        <Button
          label={t('sync.conflict.keepServer')}
          onPress={() => void chooseServerVersion()}
          variant="soft"
        />
      </VersionCard>
    </>
  );
}
